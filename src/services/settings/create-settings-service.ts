import { getSettings, updateSettings } from '../../storage/settings-repository';
import type { ServiceContext } from '../service-context';
import type { SettingsService } from './settings-service';

export function createSettingsService({ connection }: ServiceContext): SettingsService {
  return {
    getSettings: () => getSettings(connection),
    updateSettings: (changes) => connection.runTransaction((transaction) => updateSettings(transaction, changes)),
  };
}
