import { getPresetRange } from './dateRange';

test.each([
  ['today', '2027-01-08', '2027-01-08', '2027-01-08'],
  ['last7Days', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['last30Days', '2027-03-30', '2027-03-01', '2027-03-30'],
  ['thisMonth', '2027-01-08', '2027-01-01', '2027-01-08'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
] as const)('%s on %s is %s to %s', (preset, today, from, to) => {
  expect(getPresetRange(preset, today)).toEqual({ from, to });
});
