import type * as ExpoHaptics from 'expo-haptics';

import type { HapticEvent, Haptics } from '../../ports/system';

export type HapticsLibrary = Pick<
  typeof ExpoHaptics,
  'ImpactFeedbackStyle' | 'NotificationFeedbackType' | 'impactAsync' | 'notificationAsync'
>;

export function createHapticsAdapter(library: HapticsLibrary): Haptics {
  const effects: Record<HapticEvent, () => Promise<void>> = {
    saved: () => library.notificationAsync(library.NotificationFeedbackType.Success),
    'recording-started': () => library.impactAsync(library.ImpactFeedbackStyle.Medium),
    'recording-stopped': () => library.impactAsync(library.ImpactFeedbackStyle.Light),
  };
  // Feedback is optional, so a failure is not reported.
  return { playFeedback: (event) => void effects[event]().catch(() => undefined) };
}
