import type { Clock } from './system';

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
  startTimer: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
