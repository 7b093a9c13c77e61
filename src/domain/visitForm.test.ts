import {
  buildRecurrence,
  buildSeriesUpdate,
  buildVisitUpdate,
  EMPTY_VISIT_FORM,
  getFirstPeriod,
  listPeriodWarnings,
  type VisitFormValues,
} from './visitForm';

const VALUES: VisitFormValues = {
  ...EMPTY_VISIT_FORM,
  startDate: '2027-01-12',
  startTime: '09:00',
  endTime: '11:00',
  weekdays: [1, 3],
};

test('a single visit recurs on its own date only', () => {
  expect(buildRecurrence(VALUES)).toMatchObject({
    weekdays: [2],
    endDate: '2027-01-12',
  });
});

test('an update without a new time omits the period', () => {
  expect(buildVisitUpdate(VALUES, { taskCodes: [] }, 'utc')).toEqual({
    taskCodes: [],
  });
});

test('a series update sends both times when one changes', () => {
  expect(buildSeriesUpdate(VALUES, { endTime: '11:00' })).toEqual({
    startTime: '09:00',
    endTime: '11:00',
  });
});

test('a series update sends a cleared end date as null', () => {
  expect(buildSeriesUpdate(VALUES, { endDate: '' })).toEqual({ endDate: null });
});

test.each([
  ['11:00', '08:00', []],
  ['11:00', '10:00', ['started']],
  ['11:00', '12:00', ['ended']],
  ['23:00', '08:00', ['long']],
])(
  '09:00 to %s has at %s the warnings %j',
  (endTime, currentTime, expected) => {
    const period = {
      scheduledStart: '2027-01-12T09:00Z',
      scheduledEnd: `2027-01-12T${endTime}Z`,
    };

    expect(
      listPeriodWarnings(period, Date.parse(`2027-01-12T${currentTime}Z`)),
    ).toEqual(expected);
  },
);

test('a series starts on the first chosen weekday from its start date', () => {
  expect(
    getFirstPeriod({ ...VALUES, isRecurring: true }, 'utc').scheduledStart,
  ).toBe('2027-01-13T09:00:00.000Z');
});
