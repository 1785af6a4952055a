/** Returns the `code` of a native module's rejection, or an empty string when `error` has none. */
export function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}
