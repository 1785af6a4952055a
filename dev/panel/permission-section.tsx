import { useSyncExternalStore, type ReactElement } from 'react';
import { subscribe } from 'valtio';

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

function PermissionSelect({ device, facility }: DeviceProps & { facility: Facility }): ReactElement {
  const state = device.state[facility];
  // `useSnapshot` would copy the calendar's entries after each change.
  const permission = useSyncExternalStore(
    (listener) => subscribe(state, listener),
    () => state.permission,
  );
  return (
    <select
      value={permission}
      onChange={({ target }) => setPermission(device, facility, target.value as PermissionState)}
    >
      <option value="undetermined">Allow when asked</option>
      <option value="granted">Allowed</option>
      <option value="denied">Denied</option>
    </select>
  );
}

export function PermissionSection({ device }: DeviceProps): ReactElement {
  return (
    <PanelSection title="Permissions">
      <div id={PERMISSIONS_ID} tabIndex={-1}>
        {FACILITIES.map(([facility, label]) => (
          <label key={facility}>
            {label}
            <PermissionSelect device={device} facility={facility} />
          </label>
        ))}
      </div>
    </PanelSection>
  );
}
