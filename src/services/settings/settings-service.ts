import type { Settings } from '../../domain/settings';

export interface SettingsService {
  getSettings: () => Promise<Settings>;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}
