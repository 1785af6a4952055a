import { useSyncExternalStore, type ReactElement } from 'react';

import { ShareSection, SpeechSection } from './input-sections';
import { CalendarSection, MapLinkSection, NotificationSection } from './output-sections';
import { isPanelVisible, subscribeToPanelVisibility } from './panel-container';
import type { DeviceProps } from './panel-section';
import { PermissionSection } from './permission-section';

export function DevicePanel({ device }: DeviceProps): ReactElement {
  // The lists share the app's thread and render again for every saved event.
  const isVisible = useSyncExternalStore(subscribeToPanelVisibility, isPanelVisible);
  return (
    <>
      <h2>Simulated device</h2>
      <SpeechSection device={device} />
      <ShareSection device={device} />
      {isVisible && (
        <>
          <CalendarSection device={device} />
          <NotificationSection device={device} />
          <MapLinkSection device={device} />
        </>
      )}
      <PermissionSection device={device} />
    </>
  );
}
