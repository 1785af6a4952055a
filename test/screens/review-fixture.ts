import { fireEvent, screen } from '@testing-library/react-native';

import type { EventDraft } from '../../src/domain/event-draft';
import type { Scan } from '../../src/domain/scan';
import { createDeviceCalendar } from '../fakes/fake-calendar';
import { createTextBlocks } from '../fakes/fake-text-recognizer';
import { pressButton, pressElement } from '../support/app-actions';
import type { TestServices } from '../support/create-test-services';
import { advanceTimers, createTestDevice, renderApp } from '../support/render-app';
import { storeScan } from '../support/store-scan';

export function createPhotoScan(lines: string[]): Partial<Scan> {
  const image = { imagePath: 'photo.jpg', thumbnailPath: 'thumbnail.jpg', imageSize: { width: 1200, height: 1600 } };
  return { source: 'photo', ...image, blocks: createTextBlocks(lines), rawText: lines.join('\n') };
}

/** Returns "Game 1" to "Game N" on consecutive days from 1 April. */
export function createGames(gameCount: number): Partial<EventDraft>[] {
  return Array.from({ length: gameCount }, (_value, index) => ({
    title: `Game ${index + 1}`,
    start: new Date(Date.UTC(2027, 3, index + 1, 13)).toISOString(),
    end: new Date(Date.UTC(2027, 3, index + 1, 14)).toISOString(),
  }));
}

export function addWorkCalendar({ adapters }: TestServices) {
  adapters.calendar.state.calendars.push(createDeviceCalendar({ id: 'work', title: 'Work', accountName: 'Office' }));
}

/** Launches the app and opens Review for a new scan, which must be the device's only one with unsaved drafts. */
export async function openReview(
  drafts: Partial<EventDraft>[] = [{}],
  options: { scan?: Partial<Scan>; device?: TestServices } = {},
) {
  const device = options.device ?? (await createTestDevice());
  const { scanId } = await storeScan(device, drafts, options.scan);
  await renderApp(device);
  await pressButton(/, Unsaved$/);
  await pressButton(/^Review/);
  return {
    ...device,
    listDrafts: async () => (await device.services.scans.getScanDetail(scanId))!.drafts,
    listEntryTitles: () => device.adapters.calendar.state.entries.map(({ title }) => title),
  };
}

/** Presses `date` in the open date dialog. */
export function selectDate(date: string) {
  const [year, month, day] = date.split('-').map(Number);
  return pressElement(screen.getByTestId(`react-native-paper-dates-day-${year}-${month! - 1}-${day}`));
}

/** Types a time into the open time dialog and confirms it. */
export async function enterTime(hours: string, minutes: string, period?: 'AM' | 'PM') {
  await pressButton('Type');
  for (const [index, text] of [hours, minutes].entries()) {
    await fireEvent.changeText(screen.getAllByPlaceholderText('00')[index]!, text);
    await advanceTimers();
  }
  if (period) await pressButton(period);
  await pressButton('Done');
}

export function toggleCheckbox(name: string | RegExp) {
  return pressElement(screen.getByRole('checkbox', { name }));
}

export function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}
