import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { PropsWithChildren, ReactNode } from 'react';

import { RecoveryScreen } from './recovery-screen';
import { ScreenFrame } from '../../ui/components/screen';
import { useServices } from '../../ui/state/services-context';

/** Renders `children` once the database is open and the icon font has loaded. Each refresh rechecks the database. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const { lifecycle } = useServices();
  const [isFontLoaded, fontError] = useFonts(MaterialCommunityIcons.font);
  const storage = useQuery({ queryKey: ['storageStatus'], queryFn: () => lifecycle.openStorage() });
  if (storage.isPending || (!isFontLoaded && fontError === null)) return <ScreenFrame />;
  const status = storage.data ?? 'failed';
  return status === 'ready' ? children : <RecoveryScreen cause={status} onRetry={() => void storage.refetch()} />;
}
