import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Navigator } from './screens/navigator';
import { RecoveryScreen } from './screens/startup/recovery-screen';
import { StartupGate } from './screens/startup/startup-gate';
import type { Services } from './services/services';
import { DoubleTapGuard } from './ui/components/double-tap-guard';
import { ThemedPaperProvider } from './ui/paper-provider';
import { SnackbarProvider } from './ui/snackbar';
import { createQueryClient } from './ui/state/query-client';
import { ServicesContext } from './ui/state/services-context';

export function App({ services }: { services: Services }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <RecoveryScreen cause="render-error" onRetry={resetErrorBoundary} />
            )}
          >
            <ServicesContext value={services}>
              <QueryClientProvider client={queryClient}>
                <SnackbarProvider>
                  <DoubleTapGuard>
                    <ThemedPaperProvider>
                      <StartupGate>
                        <Navigator />
                      </StartupGate>
                    </ThemedPaperProvider>
                  </DoubleTapGuard>
                </SnackbarProvider>
              </QueryClientProvider>
            </ServicesContext>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
