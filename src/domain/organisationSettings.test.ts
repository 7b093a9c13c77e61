import {
  buildSettingsRequest,
  parseModifiers,
  parseWholeNumber,
} from './organisationSettings';

const INITIAL_VALUES = {
  name: 'Maple Home Care',
  timeZone: 'America/New_York',
  officePhone: '(860) 555-0142',
  geofenceMeters: '150',
  workweekStartWeekday: 7,
  overtimeThresholdHours: '40',
};

test.each([
  [' 150 ', 150],
  ['1,500', 1500],
  ['40.00', 40],
])('"%s" is parsed as %d', (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});

test.each(['', '37.5', '37,5', '1.000', '500 ft', '1e3', '-5'])(
  '"%s" is not a whole number',
  text => {
    expect(parseWholeNumber(text)).toBeNaN();
  },
);

test.each(['U1, TT', 'u1 tt', ':U1:TT', 'U1-TT,'])(
  '"%s" is two modifiers',
  text => {
    expect(parseModifiers(text)).toEqual(['U1', 'TT']);
  },
);

test('the request has the edited fields only', () => {
  const values = {
    ...INITIAL_VALUES,
    geofenceMeters: '1,000',
    officePhone: '',
  };

  expect(buildSettingsRequest(INITIAL_VALUES, values)).toEqual({
    geofenceMeters: 1000,
    officePhone: '',
  });
});
