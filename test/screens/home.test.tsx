import { fireEvent, screen } from '@testing-library/react-native';

import type { ScanPage } from '../../src/domain/scan-summary';
import { changeText, importSavedScan, listHistoryLabels, pressButton, pressElement } from '../support/app-actions';
import { createPageRequest, importScan } from '../support/create-test-services';
import { advanceTimers, createTestDevice, emitDeviceEvent, renderApp } from '../support/render-app';

async function renderHistory(texts: string[]) {
  const device = await createTestDevice();
  for (const text of texts) await importScan(device.services, text);
  return renderApp(device);
}

async function scrollHistory(startOffset: number, endOffset: number) {
  const step = 500 * Math.sign(endOffset - startOffset);
  for (let offset = startOffset + step; offset !== endOffset + step; offset += step) {
    await fireEvent.scroll(screen.getByTestId('scan-list'), {
      nativeEvent: { contentOffset: { x: 0, y: offset }, contentSize: { width: 390, height: 16_000 } },
    });
    await advanceTimers();
  }
}

describe('history', () => {
  test('a row shows the first title, the event count, the scan date and the save status', async () => {
    const device = await createTestDevice();
    const { drafts } = await importScan(device.services, 'Pottery March 8 at 6 pm\nChoir March 9 at 7 pm');
    await device.services.sync.saveEvent(drafts[0]!.id);
    device.adapters.clock.state.currentTime = '2027-03-05T15:00:00.000Z';
    await importScan(device.services, '?');
    device.adapters.clock.state.currentTime = '2027-03-06T15:00:00.000Z';
    await renderApp(device);

    expect(listHistoryLabels()).toEqual(['Text, Yesterday, No events', 'Pottery, 2 events · Mar 3, 1 of 2 saved']);
  });

  test('the unsaved filter appears with the first unsaved scan and excludes saved scans', async () => {
    const device = await createTestDevice();
    await importSavedScan(device, 'Dentist tomorrow at 3 pm');
    await renderApp(device);
    expect(screen.queryByText('Unsaved only')).toBeNull();

    await importScan(device.services, 'Choir March 9 at 7 pm');
    await emitDeviceEvent(device.adapters.appLifecycle.enterForeground);
    await pressElement(screen.getByRole('checkbox', { name: 'Unsaved only' }));

    expect(listHistoryLabels()).toEqual(['Choir, 1 event · Today, Unsaved']);
  });

  test('scrolling loads further pages and keeps the number of mounted rows bounded', async () => {
    await renderHistory(['Dentist tomorrow at 3 pm', ...Array<string>(99).fill('Choir March 9 at 7 pm')]);
    expect(screen.queryByText('Dentist')).toBeNull();

    await scrollHistory(0, 7500);

    expect(screen.getByText('Dentist')).toBeVisible();
    expect(listHistoryLabels().length).toBeLessThan(40);
  });

  test('returning after a deep scroll reads three pages, and changes elsewhere appear on scrolling', async () => {
    const { services } = await renderHistory(Array<string>(200).fill('Choir March 9 at 7 pm'));
    await scrollHistory(0, 12_000);
    await pressButton('Settings');
    await importScan(services, 'Dentist tomorrow at 3 pm');
    const listSpy = jest.spyOn(services.scans, 'listScans');

    await pressButton('Back');
    expect(listSpy).toHaveBeenCalledTimes(3);

    await scrollHistory(12_000, 0);
    expect(screen.getByText('Dentist')).toBeVisible();
  });

  test('opening another screen repeats no query of Home', async () => {
    const { services } = await renderHistory(['Dentist tomorrow at 3 pm']);
    const spies = [jest.spyOn(services.scans, 'listScans'), jest.spyOn(services.scans, 'hasUnsavedScans')];

    await pressButton('Settings');

    for (const spy of spies) expect(spy).not.toHaveBeenCalled();
  });

  test('a failed read offers Retry', async () => {
    const device = await createTestDevice();
    const listSpy = jest.spyOn(device.services.scans, 'listScans').mockRejectedValue(new Error('disk I/O error'));
    await renderApp(device);
    expect(screen.getByText("Couldn't load this")).toBeVisible();

    listSpy.mockRestore();
    await pressButton('Retry');

    expect(screen.getByText('No scans yet')).toBeVisible();
  });
});

describe('typed search', () => {
  test('a result highlights the matching text', async () => {
    await renderHistory(['Dinner tomorrow at 7 pm at Lighthouse Grill']);

    await changeText('Search scans', 'HOUSE');

    expect(screen.getByTestId('search-match')).toHaveTextContent('house');
  });

  test('a query without matches shows its own empty state', async () => {
    await renderHistory(['Dentist tomorrow at 3 pm']);

    await changeText('Search scans', '"zebra" OR *');

    expect(screen.getByText('No matching scans')).toBeVisible();
  });

  test('a late result of an earlier query does not replace the current result', async () => {
    const { services } = await renderHistory(['Dentist tomorrow at 3 pm', 'Choir March 9 at 7 pm']);
    const stalePage = await services.scans.listScans(createPageRequest('dentist'));
    const staleRequest = Promise.withResolvers<ScanPage>();
    jest.spyOn(services.scans, 'listScans').mockReturnValueOnce(staleRequest.promise);

    await changeText('Search scans', 'dentist');
    await changeText('Search scans', 'choir');
    await emitDeviceEvent(() => staleRequest.resolve(stalePage));

    expect(listHistoryLabels()).toEqual([expect.stringMatching(/^Choir/)]);
  });
});

describe('voice search', () => {
  test('a denied permission offers Open Settings and typing', async () => {
    const { adapters } = await renderApp();
    adapters.speechRecognizer.state.promptAnswer = 'denied';

    await pressButton('Search by voice');
    await pressButton('Open Settings');
    expect(adapters.appLauncher.state.settingsOpenCount).toBe(1);

    await pressButton('Type it instead');
    expect(screen.queryByText('Microphone access is off')).toBeNull();
  });

  test('silence keeps the typed query and offers Retry', async () => {
    const { adapters } = await renderApp();
    await changeText('Search scans', 'choir');

    await pressButton('Search by voice');
    expect(screen.getByPlaceholderText('Listening…')).toHaveDisplayValue('');
    expect(await screen.findByText("Didn't catch that")).toBeVisible();
    expect(screen.getByDisplayValue('choir', { includeHiddenElements: true })).toBeOnTheScreen();

    adapters.speechRecognizer.speakUtterance('dentist');
    await pressButton('Retry');
    await pressButton('Stop listening');
    expect(screen.getByLabelText('Search scans')).toHaveDisplayValue('dentist');
  });

  test('leaving Home stops the recording without reporting a problem', async () => {
    const { adapters } = await renderApp();
    await pressButton('Search by voice');
    expect(adapters.speechRecognizer.state.isRecording).toBe(true);

    await pressButton('Settings');

    expect(adapters.speechRecognizer.state.isRecording).toBe(false);
    expect(screen.queryByText("Didn't catch that")).toBeNull();
  });
});
