import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRefreshQueries } from '../../ui/state/queries';
import { useServices } from '../../ui/state/services-context';
import { useServiceMutation } from '../../ui/state/use-service-mutation';
import type { RouteParameters } from '../routes';

type NavigationRef = NavigationContainerRef<RouteParameters>;

/** Routes to which Back must not return. */
const TRANSIENT_ROUTE_NAMES = new Set<string | undefined>(['CaptureSource', 'Processing']);

function openRoute<Name extends keyof RouteParameters>(
  navigationRef: NavigationRef,
  name: Name,
  parameters: RouteParameters[Name],
): void {
  const isTransient = TRANSIENT_ROUTE_NAMES.has(navigationRef.getCurrentRoute()?.name);
  navigationRef.dispatch(isTransient ? StackActions.replace(name, parameters) : StackActions.push(name, parameters));
}

/** Handles launch, foreground, incoming shares and notification taps. Mounts once the navigator is ready. */
export function DeviceEventListener({ navigationRef }: { navigationRef: NavigationRef }): null {
  const { device, lifecycle, scans } = useServices();
  const refreshQueries = useRefreshQueries();

  // The first refresh rechecks permissions and lets Home load first. A failed run repeats on the next foreground.
  const { mutate: reconcileState } = useMutation({
    mutationFn: () => refreshQueries().then(lifecycle.reconcileState),
    onSettled: refreshQueries,
  });
  const { mutate: openSharedInputs } = useServiceMutation(scans.takeSharedInputs, (inputs) => {
    if (inputs.length > 0) openRoute(navigationRef, 'Processing', { inputs });
  });

  useEffect(() => {
    function handleForeground(): void {
      openSharedInputs();
      reconcileState();
    }
    handleForeground();
    return device.appLifecycle.subscribeToForeground(handleForeground);
  }, [device, openSharedInputs, reconcileState]);

  useEffect(() => device.subscribeToShares(openSharedInputs), [device, openSharedInputs]);

  useEffect(
    () => device.subscribeToNotificationTaps((draftId) => openRoute(navigationRef, 'EventDetail', { draftId })),
    [device, navigationRef],
  );

  return null;
}
