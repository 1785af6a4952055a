import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getString } from '../../i18n/get-string';
import { useShowSnackbar } from '../../ui/snackbar';
import { useRefreshQueries } from '../../ui/state/queries';
import { useServices } from '../../ui/state/services-context';
import { useServiceMutation } from '../../ui/state/use-service-mutation';
import { createPhotoImport, type RouteParameters } from '../routes';

type NavigationRef = NavigationContainerRef<RouteParameters>;

/** Back must not return to a transient route. The import of one text is not transient: it may hold the only copy. */
function isCurrentRouteTransient(navigationRef: NavigationRef): boolean {
  const route = navigationRef.getCurrentRoute();
  if (route?.name !== 'Processing') return route?.name === 'CaptureSource';
  const inputs = 'inputs' in route.params ? route.params.inputs : [];
  return inputs.length !== 1 || inputs[0]?.source === 'photo';
}

function openRoute<Name extends keyof RouteParameters>(
  navigationRef: NavigationRef,
  name: Name,
  parameters: RouteParameters[Name],
): void {
  const isTransient = isCurrentRouteTransient(navigationRef);
  navigationRef.dispatch(isTransient ? StackActions.replace(name, parameters) : StackActions.push(name, parameters));
}

/** Handles launch, foreground, shares, notification taps and an interrupted camera. Mounts once the navigator is ready. */
export function DeviceEventListener({ navigationRef }: { navigationRef: NavigationRef }): null {
  const { device, lifecycle, scans } = useServices();
  const refreshQueries = useRefreshQueries();
  const showSnackbar = useShowSnackbar();

  async function openRecoveredPhoto(): Promise<void> {
    const result = await device.imagePicker.recoverPhoto();
    if (result.status === 'picked') openRoute(navigationRef, 'Processing', createPhotoImport(result.images));
  }

  // Reconciliation deletes the picker's files, so recovery precedes it.
  // The first refresh rechecks permissions and lets Home load first. A failed run repeats on the next foreground.
  const { mutate: reconcileState } = useMutation({
    mutationFn: () => Promise.all([openRecoveredPhoto(), refreshQueries()]).then(lifecycle.reconcileState),
    onSuccess: ({ discardedScanCount: count }) => {
      if (count > 0) showSnackbar({ message: getString('processing.discarded', { count }) });
    },
    onSettled: () => refreshQueries().then(lifecycle.compactStorage),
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
