import { fireEvent, screen } from '@testing-library/react-native';

import { createIncomingImage } from '../fakes/fake-image-picker';
import { getButton, pressButton } from '../support/app-actions';
import { emitDeviceEvent, renderApp } from '../support/render-app';

async function openSheet() {
  const { adapters } = await renderApp();
  await pressButton('Snap');
  return adapters;
}

test('the explanation of a denied library permission clears after a return from the system settings', async () => {
  const { imagePicker, appLifecycle } = await openSheet();
  imagePicker.state.library.promptAnswer = 'denied';

  await pressButton('Choose from library');
  await emitDeviceEvent(appLifecycle.enterForeground);
  expect(screen.getByText(/^Photo access is off/)).toBeVisible();

  await pressButton('Open Settings');
  await emitDeviceEvent(appLifecycle.enterForeground);
  expect(screen.queryByText(/^Photo access is off/)).toBeNull();
});

test.each([
  ['cancelled', 'Choose from library', /^No photo was chosen/],
  ['failed', 'Choose from library', /^That photo couldn't be opened/],
  ['failed', 'Take photo', /^The camera couldn't take a photo/],
] as const)(
  'a %s result of "%s" shows a message and keeps the choice available',
  async (status, label, expectedMessage) => {
    const { imagePicker } = await openSheet();
    imagePicker.state.pickResults.push({ status });

    await pressButton(label);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getButton(label)).toBeEnabled();
  },
);

test.each([
  ['completed', [], 'file:///photo.jpg.cropped.jpg'],
  ['cancelled', [{ status: 'cancelled' }], 'file:///photo.jpg'],
  ['failed', [{ status: 'failed' }], 'file:///photo.jpg'],
] as const)('a photo is imported after a %s crop', async (_, cropResults, expectedUri) => {
  const { imagePicker, imageStore } = await openSheet();
  imagePicker.queueImages([createIncomingImage({ uri: 'file:///photo.jpg' })]);
  imagePicker.state.cropResults.push(...cropResults);

  await fireEvent(screen.getByLabelText('Crop before scanning'), 'valueChange', true);
  await pressButton('Take photo');

  expect(Object.values(imageStore.state.sourceUris)).toEqual([expectedUri]);
});
