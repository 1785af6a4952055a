import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { ScreenProps } from '../../routes';
import { openNextQueuedScan } from '../../scan-queue';

function exitReview({ navigation, route }: ScreenProps<'Review'>): void {
  const { scanId, draftId, queuedScanIds } = route.params;
  if (draftId !== undefined) navigation.goBack();
  else if (!openNextQueuedScan(navigation, queuedScanIds)) navigation.popTo('ScanDetail', { scanId });
}

/** Returns from a single event to its caller, or continues from a scan to the next queued scan or to Scan Detail. */
export function useReviewExit({ navigation, route }: ScreenProps<'Review'>, isFinished: boolean): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFinished && isFocused) exitReview({ navigation, route });
  }, [isFinished, isFocused, navigation, route]);
}
