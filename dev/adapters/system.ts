import { Info } from 'luxon';

import type { ShareSheet } from '../../src/ports/sharing';
import type { Clipboard, Clock, IdGenerator, Localization } from '../../src/ports/system';

export const browserClipboard: Clipboard = { readText: () => navigator.clipboard.readText() };

export const browserIdGenerator: IdGenerator = { createId: () => crypto.randomUUID() };

const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

export const browserClock: Clock = { getCurrentTime: () => new Date().toISOString(), getTimeZone: () => timeZone };

export const browserLocalization: Localization = {
  getLocalePreferences: () => ({
    languageTag: locale,
    uses24HourClock: !hour12,
    firstWeekday: Info.getStartOfWeek({ locale }),
  }),
};

/** Shares a file by downloading it. */
export const browserShareSheet: ShareSheet = {
  shareFile: ({ fileName, mimeType, content }) => {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return Promise.resolve();
  },
};
