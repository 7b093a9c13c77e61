import { addDays } from './time';
import {
  groupEntriesByDate,
  type TimesheetVisit,
  type TravelGap,
} from './timesheets';

function buildVisit(actualStart: string): TimesheetVisit {
  return {
    id: actualStart,
    patientName: 'Eleanor Whitfield',
    serviceTypeName: 'Personal care',
    actualStart,
    actualEnd: null,
    adjustments: [],
    minutes: 0,
    isPartlyOutsideWeek: false,
    hasOverlap: false,
  };
}

function listEntryKinds(
  visitStarts: string[],
  travelGaps: TravelGap[] = [],
  dailyMinutes: number[] = [],
) {
  const days = Array.from({ length: 7 }, (_, index) => ({
    date: addDays('2027-01-03', index),
    visitMinutes: dailyMinutes[index] ?? 0,
    travelMinutes: 0,
  }));
  return groupEntriesByDate(
    { days, visits: visitStarts.map(buildVisit), travelGaps },
    'America/New_York',
  ).map(({ date, entries }) => [date, entries.map(entry => entry.kind)]);
}

test('groups an evening visit by its local date', () => {
  expect(listEntryKinds(['2027-01-05T02:00:00Z'])).toEqual([
    ['2027-01-04', ['visit']],
  ]);
});

test('orders travel between its visits', () => {
  const gap: TravelGap = {
    start: '2027-01-04T15:00:00Z',
    end: '2027-01-04T15:30:00Z',
    gapMinutes: 30,
    status: 'proposed',
    minutes: 30,
  };

  expect(listEntryKinds(['2027-01-04T13:00:00Z', gap.end], [gap])).toEqual([
    ['2027-01-04', ['visit', 'travel', 'visit']],
  ]);
});

test.each([
  ['2027-01-03T03:00:00Z', '2027-01-03'],
  ['2027-01-11T13:00:00Z', '2027-01-09'],
])(
  'groups a visit that starts outside the week at %s under %s',
  (start, expectedDate) => {
    expect(listEntryKinds([start])).toEqual([[expectedDate, ['visit']]]);
  },
);

test('keeps a date that has only the end of a night shift', () => {
  expect(listEntryKinds(['2027-01-04T03:00:00Z'], [], [120, 360])).toEqual([
    ['2027-01-03', ['visit']],
    ['2027-01-04', []],
  ]);
});
