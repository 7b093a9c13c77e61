import { DateTime } from 'luxon';

type BirthDateErrorCode =
  'dob_invalid' | 'dob_year_incomplete' | 'dob_too_early' | 'dob_in_future';

export type BirthDateResult =
  | { date: string; errorCode?: undefined }
  | { date?: undefined; errorCode: BirthDateErrorCode };

const MIN_YEAR = 1900;

const MONTH_NAMES = [
  ['january', 'enero'],
  ['february', 'febrero'],
  ['march', 'marzo'],
  ['april', 'abril'],
  ['may', 'mayo'],
  ['june', 'junio'],
  ['july', 'julio'],
  ['august', 'agosto'],
  ['september', 'septiembre'],
  ['october', 'octubre'],
  ['november', 'noviembre'],
  ['december', 'diciembre'],
];

/** A day comes first only before a month name. Accepting 25/03/1941 would invite a misread 04/03/1941. */
const DATE_FORMATS = [
  { pattern: /^(\d{1,2}|[a-z]{3,}) (\d{1,2}) (\d{4}|\d{2})$/, order: 'mdy' },
  { pattern: /^(\d{1,2}) ([a-z]{3,}) (\d{4}|\d{2})$/, order: 'dmy' },
  { pattern: /^(\d{4}) (\d{1,2}|[a-z]{3,}) (\d{1,2})$/, order: 'ymd' },
  { pattern: /^((?:19|20)\d{2})(\d{2})(\d{2})$/, order: 'ymd' },
  { pattern: /^(\d{2})(\d{2})(\d{4})$/, order: 'mdy' },
];

function splitDateParts(
  text: string,
): { year: string; month: string; day: string } | null {
  const tokens = text.toLowerCase().match(/\d+|[a-z]+/g) ?? [];
  const spacedText = tokens
    .filter(token => !/^(st|nd|rd|th|of|de|del)$/.test(token))
    .join(' ');
  for (const { pattern, order } of DATE_FORMATS) {
    const match = spacedText.match(pattern);
    if (match) {
      const getPart = (letter: string) => match[order.indexOf(letter) + 1]!;
      return { year: getPart('y'), month: getPart('m'), day: getPart('d') };
    }
  }
  return null;
}

/** Returns the month number, or 0 for an unknown name. */
function parseMonth(text: string): number {
  return (
    Number(text) ||
    MONTH_NAMES.findIndex(names => names.some(name => name.startsWith(text))) +
      1
  );
}

/** Parses a date as it is typed in the US. `today` and the result are `YYYY-MM-DD`, without a time zone. */
export function parseBirthDate(text: string, today: string): BirthDateResult {
  const parts = splitDateParts(text);
  if (!parts) {
    return { errorCode: 'dob_invalid' };
  }
  const hasShortYear = parts.year.length === 2;
  // "25" is a child's year of birth as well as a centenarian's.
  if (hasShortYear && `20${parts.year}` <= today) {
    return { errorCode: 'dob_year_incomplete' };
  }
  const year = Number(hasShortYear ? `19${parts.year}` : parts.year);
  const date = DateTime.utc(
    year,
    parseMonth(parts.month),
    Number(parts.day),
  ).toISODate();
  if (date === null) {
    return { errorCode: 'dob_invalid' };
  }
  if (year < MIN_YEAR) {
    return { errorCode: 'dob_too_early' };
  }
  return date > today ? { errorCode: 'dob_in_future' } : { date };
}

/** Converts `YYYY-MM-DD` to `MM/DD/YYYY`. */
export function formatBirthDateInput(date: string): string {
  const [year, month, day] = date.split('-');
  return `${month}/${day}/${year}`;
}

/** Returns the completed years between two `YYYY-MM-DD` dates. */
export function computeAge(birthDate: string, today: string): number {
  const yearDifference =
    Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5)
    ? yearDifference - 1
    : yearDifference;
}
