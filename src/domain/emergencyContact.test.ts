import { getEmergencyPhone } from './emergencyContact';

test.each([
  ['Ruth (daughter) 860-555-0199', '(860) 555-0142', '(860) 555-0142'],
  ['Ruth (daughter), (860) 555-0199', null, '(860) 555-0199'],
  ['Ruth, apartment 204', null, undefined],
])(
  'contact "%s" with phone %s dials %s',
  (emergencyContact, emergencyContactPhone, expectedPhone) => {
    expect(getEmergencyPhone({ emergencyContact, emergencyContactPhone })).toBe(
      expectedPhone,
    );
  },
);
