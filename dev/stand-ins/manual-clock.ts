import type { Clock } from '@dental-shifts/server/services/clock';

/** A clock that stands still until it is moved. */
export interface ManualClock extends Clock {
  setTime: (instant: Date | string) => void;
  advanceBy: (durationMs: number) => void;
}

export function createManualClock(start: Date | string): ManualClock {
  let timeMs = new Date(start).getTime();
  return {
    now: () => new Date(timeMs),
    setTime(instant) {
      timeMs = new Date(instant).getTime();
    },
    advanceBy(durationMs) {
      timeMs += durationMs;
    },
  };
}
