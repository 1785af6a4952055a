import { screen } from '@testing-library/react-native';

import { MAX_DRAFTS_PER_SCAN, MAX_IMAGE_BYTES, MAX_IMAGES_PER_IMPORT, MAX_TEXT_LENGTH } from '../../src/domain/limits';
import { createIncomingImage } from '../fakes/fake-image-picker';
import { createGridBlocks, createTextBlocks } from '../fakes/fake-text-recognizer';
import { chooseImages, listHistoryLabels, pressButton, submitText } from '../support/app-actions';
import { emitDeviceEvent, renderApp } from '../support/render-app';
import { CONCERT_BLOCKS } from '../support/scan-inputs';

const MARKET_BLOCKS = createTextBlocks(['Night Market', 'March 12 at 6 PM']);
const ROSTER_BLOCKS = createGridBlocks([
  ['Name', 'Mon 3/8', 'Tue 3/9', 'Wed 3/10'],
  ['Amara', '9am-5pm', 'OFF', '9am-1pm'],
  ['Bruno', '1pm-9pm', '9am-5pm', '1pm-9pm'],
  ['Chidi', 'OFF', '1pm-9pm', '9am-5pm'],
]);

describe('one input', () => {
  test('Cancel during recognition returns to Home and stores nothing', async () => {
    const device = await renderApp();
    await chooseImages(device, ['pending']);
    expect(screen.getByText('Reading your photo')).toBeVisible();

    await pressButton('Cancel');

    expect(screen.getByText('No scans yet')).toBeVisible();
    expect(device.adapters.imageStore.state.sourceUris).toEqual({});
  });

  test('an image without text can become a blank event', async () => {
    await chooseImages(await renderApp(), [[]]);
    expect(screen.getByText('No event found')).toBeVisible();

    await pressButton('Create blank event');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  test('Discard deletes a scan without events and its image', async () => {
    const device = await renderApp();
    await chooseImages(device, [[]]);

    await pressButton('Discard');

    expect(screen.getByText('No scans yet')).toBeVisible();
    expect(device.adapters.imageStore.state.sourceUris).toEqual({});
  });

  test('a failed recognition can be retried', async () => {
    const device = await renderApp();
    device.adapters.textRecognizer.state.defaultResult = CONCERT_BLOCKS;
    await chooseImages(device, ['failure']);
    expect(screen.getByText("Couldn't read the photo")).toBeVisible();

    await pressButton('Retry');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Harbor Concert');
  });

  test('a scan that was kept after a failed recognition resumes from Scan Detail', async () => {
    const device = await renderApp();
    device.adapters.textRecognizer.state.defaultResult = CONCERT_BLOCKS;
    await chooseImages(device, ['failure']);

    await pressButton('Keep for later');
    await pressButton('Photo, Today, Not finished');
    await pressButton('Finish scanning');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Harbor Concert');
  });

  test('an undecodable file offers another photo', async () => {
    const device = await renderApp();
    device.adapters.imageStore.state.undecodableUris.push('file:///picked/0.jpg');
    await chooseImages(device, [[]]);
    expect(screen.getByText("Couldn't open the image")).toBeVisible();

    await pressButton('Choose another photo');

    expect(screen.getByText('Take photo')).toBeVisible();
  });

  test('an import that failed on a full disk can be retried', async () => {
    const device = await renderApp();
    device.adapters.imageStore.state.isDiskFull = true;
    await chooseImages(device, [CONCERT_BLOCKS]);
    expect(screen.getByText("Couldn't store the scan")).toBeVisible();

    device.adapters.imageStore.state.isDiskFull = false;
    await pressButton('Retry');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Harbor Concert');
  });

  test('text that could not be stored stays editable, and Back requires confirmation', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.scans, 'importScans').mockRejectedValue(new Error('database or disk is full'));
    await submitText('Dentist tomorrow');

    await pressButton('Back');
    await pressButton('Keep editing');
    await pressButton('Edit text');

    expect(screen.getByLabelText('Event text')).toHaveDisplayValue('Dentist tomorrow');
  });
});

describe('limits', () => {
  test.each([
    ['Images can be up to 100 MB.', { images: [createIncomingImage({ byteCount: MAX_IMAGE_BYTES + 1 })], texts: [] }],
    [
      'This has 50,001 characters, and a scan holds up to 50,000.',
      { images: [], texts: ['x'.repeat(MAX_TEXT_LENGTH + 1)] },
    ],
  ])('an oversized share shows "%s"', async (expectedMessage, content) => {
    const { adapters } = await renderApp();

    await emitDeviceEvent(() => adapters.shareInbox.receiveShare(content));

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('too many images show the count and the limit', async () => {
    await chooseImages(await renderApp(), Array(MAX_IMAGES_PER_IMPORT + 1).fill(CONCERT_BLOCKS));

    expect(screen.getByText('You chose 21 photos. Up to 20 can be scanned at once.')).toBeVisible();
  });

  test('too many events show the count and the limit', async () => {
    const dates = Array.from({ length: MAX_DRAFTS_PER_SCAN + 1 }, (_, index) => new Date(Date.UTC(2027, 3, index + 1)));
    await renderApp();

    await submitText(dates.map((date) => `Choir ${date.toISOString().slice(0, 10)} at 7 pm`).join('\n'));

    expect(screen.getByText(/^This has 201 events, and a scan holds up to 200/)).toBeVisible();
  });
});

describe('several images', () => {
  test('scans are reviewed in sequence, and Back from the last one returns to Home', async () => {
    await chooseImages(await renderApp(), [CONCERT_BLOCKS, [], MARKET_BLOCKS]);

    await pressButton('Save Harbor Concert');
    await pressButton('Discard');
    await pressButton('Save Night Market');
    await pressButton('Back');

    expect(listHistoryLabels()).toEqual([
      'Night Market, 1 event · Today, Saved',
      'Harbor Concert, 1 event · Today, Saved',
    ]);
  });

  test('a failed image is reported and does not stop the others', async () => {
    await chooseImages(await renderApp(), ['failure', MARKET_BLOCKS]);
    expect(screen.getByText('1 of 2 imported')).toBeVisible();
    expect(screen.getByText("Photo 1: Couldn't read the photo")).toBeVisible();

    await pressButton('Continue');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Night Market');
  });

  test('progress is shown, and Cancel keeps the finished scans', async () => {
    await chooseImages(await renderApp(), [CONCERT_BLOCKS, 'pending', MARKET_BLOCKS]);
    expect(screen.getByText('Reading 2 of 3')).toBeVisible();

    await pressButton('Cancel');

    expect(screen.getByText('Cancelled. 1 finished scan was kept.')).toBeOnTheScreen();
    expect(listHistoryLabels()).toEqual(['Harbor Concert, 1 event · Today, Unsaved']);
  });
});

describe('rosters', () => {
  test('the selected person is stored until Settings clears the name', async () => {
    const device = await renderApp();
    await chooseImages(device, [ROSTER_BLOCKS]);
    await pressButton('Amara');
    await pressButton('Back');

    await chooseImages(device, [ROSTER_BLOCKS]);
    expect(screen.getByText('Review 2 events')).toBeVisible();
    await pressButton('Back');

    await pressButton('Settings');
    await pressButton('Forget Amara');
    await pressButton('Back');
    await chooseImages(device, [ROSTER_BLOCKS]);
    expect(screen.getByText('Which one is you?')).toBeVisible();
  });

  test('the events of every person can be kept', async () => {
    await chooseImages(await renderApp(), [ROSTER_BLOCKS]);

    await pressButton("Keep everyone's events");

    expect(screen.getByText('Review 7 events')).toBeVisible();
  });
});
