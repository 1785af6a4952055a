import type { ReactElement } from 'react';

import { ShareSection, SpeechSection } from './input-sections';
import { CalendarSection, MapLinkSection, NotificationSection } from './output-sections';
import type { DeviceProps } from './panel-section';
import { PermissionSection } from './permission-section';

export function DevicePanel({ device }: DeviceProps): ReactElement {
  return (
    <>
      <h2>Simulated device</h2>
      <SpeechSection device={device} />
      <ShareSection device={device} />
      <CalendarSection device={device} />
      <NotificationSection device={device} />
      <MapLinkSection device={device} />
      <PermissionSection device={device} />
    </>
  );
}
