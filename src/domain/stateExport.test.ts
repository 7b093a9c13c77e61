import { isExportRangeTooLong } from './stateExport';

test.each([
  ['2027-09-30', false],
  ['2027-10-01', true],
])('the range from 2027-07-01 to %s is too long: %s', (to, expected) => {
  expect(isExportRangeTooLong({ from: '2027-07-01', to })).toBe(expected);
});
