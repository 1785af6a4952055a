import type { LocalePreferences, Localization } from '../../src/ports/system';

export interface FakeLocalization extends Localization {
  state: LocalePreferences;
}

export function createLocalizationState(overrides: Partial<LocalePreferences> = {}): LocalePreferences {
  return { languageTag: 'en-US', uses24HourClock: false, firstWeekday: 7, ...overrides };
}

export function createFakeLocalization(state = createLocalizationState()): FakeLocalization {
  return { state, getLocalePreferences: () => ({ ...state }) };
}
