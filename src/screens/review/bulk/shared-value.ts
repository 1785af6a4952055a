/** Returns the value that every item of `values` has, or `undefined` when they differ. */
export function findSharedValue<Value>(values: Value[]): Value | undefined {
  return values.every((value) => value === values[0]) ? values[0] : undefined;
}
