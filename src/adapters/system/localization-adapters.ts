import type * as ExpoLocalization from 'expo-localization';

import type { Weekday } from '../../domain/time';
import type { Clock, Localization } from '../../ports/system';

export type LocalizationLibrary = Pick<typeof ExpoLocalization, 'getCalendars' | 'getLocales'>;

export function createClockAdapter(library: LocalizationLibrary): Clock {
  return {
    getCurrentTime: () => new Date().toISOString(),
    getTimeZone: () => library.getCalendars()[0].timeZone ?? 'UTC',
  };
}

export function createLocalizationAdapter(library: LocalizationLibrary): Localization {
  return {
    getLocalePreferences() {
      // The region in `languageTag` is that of the language variant, which can differ from the device's region.
      const [{ languageTag, languageCode, regionCode }] = library.getLocales();
      const [{ uses24hourClock, firstWeekday }] = library.getCalendars();
      return {
        languageTag: languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag,
        uses24HourClock: uses24hourClock ?? false,
        // The library numbers the days from Sunday.
        firstWeekday: ((firstWeekday ?? 1) - 1 || 7) as Weekday,
      };
    },
  };
}
