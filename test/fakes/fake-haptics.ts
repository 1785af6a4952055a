import type { HapticEvent, Haptics } from '../../src/ports/system';

export interface HapticsState {
  events: HapticEvent[];
}

export interface FakeHaptics extends Haptics {
  state: HapticsState;
}

export function createHapticsState(): HapticsState {
  return { events: [] };
}

export function createFakeHaptics(state = createHapticsState()): FakeHaptics {
  return { state, playFeedback: (event) => void state.events.push(event) };
}
