import {
  type ClinicalContent,
  listReplacedValues,
  sortClinicalRecords,
} from './clinicalRecords';

const ACTIVE_MEDICATION = {
  name: 'Metformin',
  dose: '500 mg',
  route: 'By mouth',
  frequency: 'Twice a day',
  status: 'active',
  isEnteredInError: false,
} as const;

test('active records sort first and those entered in error last', () => {
  const discontinued: ClinicalContent = {
    ...ACTIVE_MEDICATION,
    status: 'discontinued',
  };
  const enteredInError = { ...ACTIVE_MEDICATION, isEnteredInError: true };

  expect(
    sortClinicalRecords([enteredInError, discontinued, ACTIVE_MEDICATION]),
  ).toEqual([ACTIVE_MEDICATION, discontinued, enteredInError]);
});

test('lists only the earlier values that were replaced', () => {
  expect(
    listReplacedValues(ACTIVE_MEDICATION, {
      ...ACTIVE_MEDICATION,
      dose: '850 mg',
    }),
  ).toEqual(['500 mg']);
});
