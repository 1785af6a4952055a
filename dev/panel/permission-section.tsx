import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import type { PermissionState } from '../../src/ports/permission';
import type { BrowserDevice } from '../browser-device';
import { PERMISSIONS_ID } from './panel-container';
import { PanelSection, type DeviceProps } from './panel-section';

const FACILITIES = [
  ['camera', 'Camera'],
  ['photoLibrary', 'Photos'],
  ['speech', 'Microphone'],
  ['calendar', 'Calendars'],
  ['notifications', 'Notifications'],
] as const;

export type Facility = (typeof FACILITIES)[number][0];

/** Acts as a visit to the system settings, which ends with a return to the app. */
function setPermission(device: BrowserDevice, facility: Facility, permission: PermissionState): void {
  device.state[facility].permission = permission;
  device.appLifecycle.enterForeground();
}

export function PermissionSection({ device }: DeviceProps): ReactElement {
  const state = useSnapshot(device.state);
  return (
    <PanelSection title="Permissions">
      <div id={PERMISSIONS_ID} tabIndex={-1}>
        {FACILITIES.map(([facility, label]) => (
          <label key={facility}>
            {label}
            <select
              value={state[facility].permission}
              onChange={({ target }) => setPermission(device, facility, target.value as PermissionState)}
            >
              <option value="undetermined">Allow when asked</option>
              <option value="granted">Allowed</option>
              <option value="denied">Denied</option>
            </select>
          </label>
        ))}
      </div>
    </PanelSection>
  );
}
