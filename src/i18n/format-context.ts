import { convertToLocalDate } from '../domain/event-timing';
import type { LocalDate } from '../domain/time';
import type { Adapters } from '../ports/adapters';
import type { LocalePreferences } from '../ports/system';

/** The device state on which formatted dates and times depend. */
export interface FormatContext extends LocalePreferences {
  timeZone: string;
  today: LocalDate;
}

export function getFormatContext({ clock, localization }: Pick<Adapters, 'clock' | 'localization'>): FormatContext {
  const timeZone = clock.getTimeZone();
  const today = convertToLocalDate(clock.getCurrentTime(), timeZone);
  return { ...localization.getLocalePreferences(), timeZone, today };
}
