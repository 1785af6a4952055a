import { useServices } from './services-context';
import { useServiceMutation } from './use-service-mutation';
import { translate } from '../../i18n/translate';
import type { Action } from '../components/button';

/** Returns the action that opens this app's page in the system settings. */
export function useOpenSettingsAction(): Action {
  const { device } = useServices();
  const { mutate: openSettings } = useServiceMutation(() => device.appLauncher.openSettings());
  return { label: translate('common.openSettings'), onPress: openSettings };
}
