import { useEffect } from 'react';

import { useServices } from './services-context';
import { useServiceMutation } from './use-service-mutation';
import { getString } from '../../i18n/get-string';
import type { Action } from '../components/button';

/** Returns the action that opens the system settings. `onReturn` runs when the app next enters the foreground. */
export function useOpenSettingsAction(onReturn?: () => void): Action {
  const { appLauncher, appLifecycle } = useServices().device;
  const { mutate, reset, isIdle } = useServiceMutation(() => appLauncher.openSettings());
  useEffect(() => {
    if (isIdle) return;
    return appLifecycle.subscribeToForeground(() => {
      reset();
      onReturn?.();
    });
  }, [appLifecycle, isIdle, reset, onReturn]);
  return { label: getString('common.openSettings'), onPress: () => mutate() };
}
