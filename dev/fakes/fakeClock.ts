import type { Clock } from '@bargemark/mobile/core/device/system';

export interface FakeClock extends Clock {
  /** Adds `durationMs` to the time and synchronously runs the timers that fall due, in order. */
  advanceTime: (durationMs: number) => void;
}

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

export function createFakeClock(startTime = new Date()): FakeClock {
  let currentTimeMs = startTime.getTime();
  const timers = new Set<Timer>();

  function findNextTimer(endTimeMs: number): Timer | undefined {
    return [...timers]
      .sort((first, second) => first.dueTimeMs - second.dueTimeMs)
      .find((timer) => timer.dueTimeMs <= endTimeMs);
  }

  return {
    getCurrentTime: () => new Date(currentTimeMs),
    startTimer: (callback, delayMs) => {
      const timer = { dueTimeMs: currentTimeMs + Math.max(delayMs, 0), callback };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    advanceTime: (durationMs) => {
      const endTimeMs = currentTimeMs + durationMs;
      for (let timer = findNextTimer(endTimeMs); timer; timer = findNextTimer(endTimeMs)) {
        timers.delete(timer);
        currentTimeMs = timer.dueTimeMs;
        timer.callback();
      }
      currentTimeMs = endTimeMs;
    },
  };
}
