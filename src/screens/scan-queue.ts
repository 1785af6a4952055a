import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RouteParameters } from './routes';

type Navigation = Pick<NativeStackNavigationProp<RouteParameters>, 'replace'>;

/** Replaces the current screen with the first of `queuedScanIds`. Returns `false` when the queue is empty. */
export function openNextQueuedScan(navigation: Navigation, queuedScanIds: string[] = []): boolean {
  const [scanId, ...remainingScanIds] = queuedScanIds;
  if (scanId === undefined) return false;
  navigation.replace('Processing', { scanId, queuedScanIds: remainingScanIds });
  return true;
}
