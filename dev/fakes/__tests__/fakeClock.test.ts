import { createFakeClock } from '../fakeClock';

test('runs each due timer at its own time, in order', () => {
  const clock = createFakeClock(new Date(0));
  const callTimes = [];
  for (const delayMs of [30, 10, 31]) {
    clock.startTimer(() => callTimes.push(clock.getCurrentTime().getTime()), delayMs);
  }

  clock.advanceTime(30);

  expect(callTimes).toEqual([10, 30]);
});

test('does not run a cancelled timer', () => {
  const clock = createFakeClock();
  const callback = jest.fn();
  const cancelTimer = clock.startTimer(callback, 10);

  cancelTimer();
  clock.advanceTime(10);

  expect(callback).not.toHaveBeenCalled();
});
