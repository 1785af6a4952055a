import type { PermissionGate, PermissionState } from '../../src/ports/permission';

export interface PermissionGateState {
  permission: PermissionState;
  /** The user's answer to the system prompt, which appears only while `permission` is `undetermined`. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
}

export function createPermissionGateState(): PermissionGateState {
  return { permission: 'undetermined', promptAnswer: 'granted', promptCount: 0 };
}

export function createFakePermissionGate(state: PermissionGateState): PermissionGate {
  return {
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') {
        state.promptCount += 1;
        state.permission = state.promptAnswer;
      }
      return state.permission;
    },
  };
}
