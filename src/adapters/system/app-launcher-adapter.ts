import type { Linking } from 'react-native';

import { buildMapsUrl } from './maps-url';
import type { AppLauncher, PhonePlatform } from '../../ports/system';

export function createAppLauncherAdapter(
  linking: Pick<typeof Linking, 'openSettings' | 'openURL'>,
  platform: PhonePlatform,
): AppLauncher {
  return {
    // On Android, `canOpenURL` depends on package visibility, so only `openURL` shows whether a maps app exists.
    openMaps: (destination) =>
      linking.openURL(buildMapsUrl(destination, platform)).then(
        () => 'opened',
        () => 'unavailable',
      ),
    openSettings: () => linking.openSettings(),
  };
}
