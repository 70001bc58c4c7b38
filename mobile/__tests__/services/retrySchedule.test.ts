import { getRemainingDelayMs } from '../../services/sync/retrySchedule';

test('makes an attempt due at once after the device clock was set back by a day', () => {
  const nextAttemptAt = Date.parse('2027-01-08T09:00:05Z');

  const delayMs = getRemainingDelayMs(nextAttemptAt, Date.parse('2027-01-07T09:00:00Z'));

  expect(delayMs).toBe(0);
});
