import { selectDatePreset } from '../../utils/dateRange';

test.each([
  ['today', '2028-03-31', '2028-03-31'],
  ['last7Days', '2028-03-25', '2028-03-31'],
  ['thisMonth', '2028-03-01', '2028-03-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['last90Days', '2028-01-02', '2028-03-31'],
  ['thisYear', '2028-01-01', '2028-12-31'],
] as const)('late on 31 March 2028, %s runs from %s to %s', (preset, from, to) => {
  const selection = selectDatePreset(preset, new Date(2028, 2, 31, 23, 59));

  expect(selection).toEqual({ preset, from, to });
});
