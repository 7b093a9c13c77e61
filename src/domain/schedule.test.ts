import type { VisitStatus } from '../types/api';
import {
  computeVisitPeriod,
  getDayBounds,
  getScheduledMinutes,
  getWeekStartDate,
  listDayVisits,
} from './schedule';

const TIME_ZONE = 'America/New_York';

function buildVisit(
  id: string,
  startDate: string,
  status: VisitStatus = 'scheduled',
) {
  return {
    id,
    status,
    ...computeVisitPeriod(
      { startDate, startTime: '22:00', endTime: '06:00' },
      TIME_ZONE,
    ),
  };
}

test.each([
  [7, '2027-01-10'],
  [2, '2027-01-12'],
  [3, '2027-01-06'],
])(
  'the week of Tuesday 2027-01-12 from weekday %i starts on %s',
  (startWeekday, expected) => {
    expect(getWeekStartDate('2027-01-12', startWeekday)).toBe(expected);
  },
);

test('the day on which DST starts has 23 hours', () => {
  expect(getDayBounds('2027-03-14', TIME_ZONE)).toEqual({
    from: '2027-03-14T05:00:00.000Z',
    to: '2027-03-15T04:00:00.000Z',
  });
});

test('06:00 on the day that DST starts has the offset of that day', () => {
  const period = computeVisitPeriod(
    { startDate: '2027-03-14', startTime: '06:00', endTime: '08:00' },
    TIME_ZONE,
  );

  expect(period.scheduledStart).toBe('2027-03-14T10:00:00.000Z');
});

test.each([
  ['2027-01-12', '22:00', '06:00', 480],
  ['2027-03-13', '22:00', '06:00', 420],
  ['2027-11-06', '22:00', '06:00', 540],
  ['2027-03-14', '02:30', '03:00', 30],
  ['2027-11-06', '08:00', '08:00', 1440],
])(
  '%s from %s to %s lasts %i minutes',
  (startDate, startTime, endTime, expected) => {
    expect(
      getScheduledMinutes(
        computeVisitPeriod({ startDate, startTime, endTime }, TIME_ZONE),
      ),
    ).toBe(expected);
  },
);

describe('listDayVisits', () => {
  const sources = {
    cachedVisits: [],
    agendaFetchDate: '2027-01-12',
    serverVisits: [],
  };

  test('lists a night shift on the day that it ends', () => {
    const cachedVisits = [buildVisit('a', '2027-01-12')];

    expect(
      listDayVisits('2027-01-13', TIME_ZONE, { ...sources, cachedVisits }),
    ).toEqual(cachedVisits);
  });

  test('takes only cancelled visits from the server on an agenda date', () => {
    const cancelledVisit = buildVisit('a', '2027-01-14', 'cancelled');
    const serverVisits = [cancelledVisit, buildVisit('b', '2027-01-14')];

    expect(
      listDayVisits('2027-01-14', TIME_ZONE, { ...sources, serverVisits }),
    ).toEqual([cancelledVisit]);
  });

  test('takes a date after the agenda from the server', () => {
    const serverVisits = [buildVisit('a', '2027-01-15')];

    expect(
      listDayVisits('2027-01-15', TIME_ZONE, { ...sources, serverVisits }),
    ).toEqual(serverVisits);
  });

  test('prefers the cached copy of an earlier visit', () => {
    const cachedVisits = [buildVisit('a', '2027-01-05', 'submitted')];
    const serverVisits = [buildVisit('a', '2027-01-05', 'returned')];

    expect(
      listDayVisits('2027-01-05', TIME_ZONE, {
        ...sources,
        cachedVisits,
        serverVisits,
      }),
    ).toEqual(cachedVisits);
  });
});
