import type { Locator, Page } from '@playwright/test';

import type { DeviceState } from '../../dev/device-state';
import type { Facility } from '../../dev/panel/permission-section';
import type { LocalDate } from '../../src/domain/time';
import type { PermissionState } from '../../src/ports/permission';

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
};

/** Wednesday, 1 September 2027, 10:00 in the zone of `PHONE_CONTEXT`. */
export const START_TIME = '2027-09-01T14:00:00.000Z';

export type SampleName = 'flyer' | 'concert-poster' | 'season-schedule' | 'chat-screenshot';

type InputFiles = Parameters<Locator['setInputFiles']>[0];

export function getSamplePath(sampleName: SampleName): string {
  return `dev/public/samples/${sampleName}.jpg`;
}

/** Operates the dev entry: the app through its interface, and the simulated device through `window.device`. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getDialogButton(name: string | RegExp): Locator {
    return this.page.locator('[role$=dialog]').getByRole('button', { name, exact: true });
  }

  getDayButton(date: LocalDate): Locator {
    const [year, month = 1, day] = date.split('-').map(Number);
    return this.page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`);
  }

  getField(name: string | RegExp): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Ignores the hidden screens of the navigation stack. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getScanRows(): Locator {
    return this.page.getByTestId('scan-row').filter({ visible: true });
  }

  getEventRows(): Locator {
    return this.page.getByTestId('event-row').filter({ visible: true });
  }

  getHighlights(): Locator {
    return this.page.getByTestId('highlight').filter({ visible: true });
  }

  async selectChoice(name: string): Promise<void> {
    await this.page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
  }

  /** Presses a save button and answers the calendar prompt of the first save. */
  async saveToCalendar(buttonName: string | RegExp = /^Save /): Promise<void> {
    await this.getButton(buttonName).click();
    await this.selectChoice('Personal');
    await this.getButton('Delete scan').waitFor();
  }

  async dictateEvent(utterance: string): Promise<void> {
    await this.queueUtterance(utterance);
    await this.getButton('Speak').click();
    await this.getText(utterance).waitFor();
    await this.getButton(/^(?:Stop|Continue)$/).click();
  }

  async listEntryTitles(): Promise<string[]> {
    return (await this.getDeviceState()).calendar.entries.map(({ title }) => title);
  }

  /** Lists the UTC month and day of each occurrence in the default calendar, in ascending order. */
  async listOccurrenceDays(): Promise<string[]> {
    const occurrences = await this.page.evaluate(() =>
      window.device.calendar.listEvents(['personal'], '2027-01-01T00:00:00.000Z', '2028-01-01T00:00:00.000Z'),
    );
    return occurrences.map(({ start }) => start.slice(5, 10)).sort();
  }

  async launchApp(): Promise<void> {
    await this.page.goto('/');
    await this.getButton('Snap').waitFor();
  }

  async chooseImages(files: InputFiles): Promise<void> {
    await this.getButton('Snap').click();
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getButton(/^Choose from library/).click();
    await (await fileChooser).setFiles(files);
  }

  async queueUtterance(utterance: string): Promise<void> {
    await this.page.evaluate((text) => window.device.speechRecognizer.speakUtterance(text), utterance);
  }

  async shareSample(sampleName: SampleName): Promise<void> {
    await this.page.evaluate(
      (uri) => window.device.shareInbox.receiveShare({ images: [{ uri, byteCount: null, capturedAt: null }] }),
      `/samples/${sampleName}.jpg`,
    );
  }

  async shareText(sharedText: string): Promise<void> {
    await this.page.evaluate((text) => window.device.shareInbox.receiveShare({ texts: [text] }), sharedText);
  }

  /** Changes a permission as the system settings do, then returns to the app. */
  async setPermission(facility: Facility, permission: PermissionState): Promise<void> {
    await this.page.evaluate(
      (change) => {
        window.device.state[change.facility].permission = change.permission;
        window.device.appLifecycle.enterForeground();
      },
      { facility, permission },
    );
  }

  async getDeviceState(): Promise<DeviceState> {
    return JSON.parse(await this.page.evaluate(() => JSON.stringify(window.device.state))) as DeviceState;
  }
}
