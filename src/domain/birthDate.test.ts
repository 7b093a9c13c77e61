import { computeAge, formatBirthDateInput, parseBirthDate } from './birthDate';

const TODAY = '2027-01-12';

test.each([
  '03/04/1941',
  ' 3/4/1941 ',
  '3-4-1941',
  '3.4.1941',
  '3 4 1941',
  '3/4/41',
  '03041941',
  '1941-03-04',
  '19410304',
  'March 4, 1941',
  'MAR. 4th 1941',
  '04-Mar-1941',
  '4 de marzo de 1941',
])('parses "%s" as March 4, 1941', text => {
  expect(parseBirthDate(text, TODAY)).toEqual({ date: '1941-03-04' });
});

test.each([
  ['25/03/1941', 'dob_invalid'],
  ['02/29/1941', 'dob_invalid'],
  ['1111941', 'dob_invalid'],
  ['March 1941', 'dob_invalid'],
  ['Smarch 4 1941', 'dob_invalid'],
  ['3/4/25', 'dob_year_incomplete'],
  ['1/4/27', 'dob_year_incomplete'],
  ['3/4/1841', 'dob_too_early'],
  ['1/13/2027', 'dob_in_future'],
])('rejects "%s" with %s', (text, errorCode) => {
  expect(parseBirthDate(text, TODAY)).toEqual({ errorCode });
});

test('formats a date for editing with the month first', () => {
  expect(formatBirthDateInput('1941-03-04')).toBe('03/04/1941');
});

test.each([
  ['1940-01-12', 87],
  ['1940-01-13', 86],
])('a person born on %s is %i', (birthDate, expectedAge) => {
  expect(computeAge(birthDate, TODAY)).toBe(expectedAge);
});
