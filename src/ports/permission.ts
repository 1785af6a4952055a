export type PermissionState = 'undetermined' | 'granted' | 'denied';

export interface PermissionGate {
  getPermission: () => Promise<PermissionState>;
  /** Shows the system prompt where the OS still allows it, and resolves to the resulting state. */
  requestPermission: () => Promise<PermissionState>;
}
