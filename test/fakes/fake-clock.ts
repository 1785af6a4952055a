import type { Instant } from '../../src/domain/time';
import type { Clock } from '../../src/ports/system';

export interface ClockState {
  currentTime: Instant;
  timeZone: string;
}

export interface FakeClock extends Clock {
  state: ClockState;
  advanceTime: (milliseconds: number) => void;
}

/** Defaults to Wednesday 3 March 2027, 10:00 in New York. */
export function createClockState({
  currentTime = '2027-03-03T15:00:00.000Z',
  timeZone = 'America/New_York',
}: Partial<ClockState> = {}): ClockState {
  return { currentTime, timeZone };
}

/** The time changes only through `state` or `advanceTime`. */
export function createFakeClock(state = createClockState()): FakeClock {
  return {
    state,
    getCurrentTime: () => new Date(state.currentTime).toISOString(),
    getTimeZone: () => state.timeZone,
    advanceTime(milliseconds) {
      state.currentTime = new Date(Date.parse(state.currentTime) + milliseconds).toISOString();
    },
  };
}
