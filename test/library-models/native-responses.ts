import type { PermissionResponse } from 'expo';

import type { PermissionState } from '../../src/ports/permission';

export function createCodedError(code: string, message = code): Error {
  return Object.assign(new Error(message), { code });
}

export function createPermissionResponse(status: PermissionState): PermissionResponse {
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    expires: 'never',
  } as PermissionResponse;
}

/** Copies `value` as a call into a native module does: dates become ISO strings and `undefined` is dropped. */
export function serializeValue<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}
