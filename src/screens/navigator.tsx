import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useRef, useState } from 'react';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useShowSnackbar } from '../ui/snackbar';
import { useColors } from '../ui/theme';
import { CaptureSourceScreen } from './capture-source/capture-source-screen';
import { EventDetailScreen } from './event-detail/event-detail-screen';
import { HomeScreen } from './home/home-screen';
import { ImageViewerScreen } from './image-viewer/image-viewer-screen';
import { ProcessingScreen } from './processing/processing-screen';
import { ReviewScreen } from './review/review-screen';
import type { RouteParameters } from './routes';
import { ScanDetailScreen } from './scan-detail/scan-detail-screen';
import { SettingsScreen } from './settings/settings-screen';
import { DeviceEventListener } from './startup/device-event-listener';
import { TextEntryScreen } from './text-entry/text-entry-screen';
import { VoiceCaptureScreen } from './voice-capture/voice-capture-screen';

const Stack = createNativeStackNavigator<RouteParameters>();

/** Returns a state listener that dismisses a snackbar without an action when a route is pushed onto the stack. */
function useSnackbarDismissal(): (state: NavigationState | undefined) => void {
  const showSnackbar = useShowSnackbar();
  const previousIndexRef = useRef(0);
  return (state) => {
    const index = state?.index ?? 0;
    if (index > previousIndexRef.current) showSnackbar((content) => (content?.action ? content : null));
    previousIndexRef.current = index;
  };
}

export function Navigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<RouteParameters>();
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { background } = useColors();
  const dismissOutdatedSnackbar = useSnackbarDismissal();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
      onStateChange={dismissOutdatedSnackbar}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen
          name="CaptureSource"
          component={CaptureSourceScreen}
          options={{ presentation: 'transparentModal', animation: 'fade' }}
        />
        <Stack.Screen name="VoiceCapture" component={VoiceCaptureScreen} />
        <Stack.Screen name="TextEntry" component={TextEntryScreen} />
        <Stack.Screen name="Processing" component={ProcessingScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="ScanDetail" component={ScanDetailScreen} getId={({ params }) => params.scanId} />
        <Stack.Screen name="ImageViewer" component={ImageViewerScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
      {isReady && <DeviceEventListener navigationRef={navigationRef} />}
    </NavigationContainer>
  );
}
