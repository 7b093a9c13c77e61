import { groupTodayVisits } from './todayVisits';

const TIME_ZONE = 'America/New_York';

/** The clocks go forward during this shift. */
const NIGHT_SHIFT = {
  status: 'in_progress',
  scheduledStart: '2027-03-13T22:00:00-05:00',
  scheduledEnd: '2027-03-14T06:00:00-04:00',
  actualEnd: null,
};

function groupVisitAt(visit, now) {
  return groupTodayVisits([visit], Date.parse(now), TIME_ZONE);
}

test.each([
  ['scheduled', '2027-03-13T09:00:00-05:00'],
  ['in_progress', '2027-03-14T00:30:00-05:00'],
  ['submitted', '2027-03-14T09:00:00-04:00'],
])('a night shift that is %s is on Today at %s', (status, now) => {
  const visit = { ...NIGHT_SHIFT, status };

  expect(groupVisitAt(visit, now)).toEqual({
    todayVisits: [visit],
    openCharts: [],
  });
});

test.each(['in_progress', 'returned'])(
  'a chart that is %s is listed on later days',
  status => {
    const visit = { ...NIGHT_SHIFT, status };

    expect(groupVisitAt(visit, '2027-03-20T09:00:00-04:00')).toEqual({
      todayVisits: [],
      openCharts: [visit],
    });
  },
);

test("yesterday's submitted visit is not listed", () => {
  const visit = { ...NIGHT_SHIFT, status: 'submitted' };

  expect(groupVisitAt(visit, '2027-03-15T00:00:00-04:00')).toEqual({
    todayVisits: [],
    openCharts: [],
  });
});

test('a visit that was clocked out a day late is on Today', () => {
  const visit = {
    ...NIGHT_SHIFT,
    status: 'submitted',
    actualEnd: '2027-03-15T08:00:00-04:00',
  };

  expect(groupVisitAt(visit, '2027-03-15T09:00:00-04:00').todayVisits).toEqual([
    visit,
  ]);
});

test.each([
  ['23:44', 0],
  ['23:45', 1],
])('at %s, Today has %i visits that start at 00:15', (time, expectedCount) => {
  const visit = {
    ...NIGHT_SHIFT,
    status: 'scheduled',
    scheduledStart: '2027-03-14T00:15:00-05:00',
  };

  expect(
    groupVisitAt(visit, `2027-03-13T${time}:00-05:00`).todayVisits,
  ).toHaveLength(expectedCount);
});
