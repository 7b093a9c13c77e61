import {
  buildPatientChanges,
  buildPatientFormValues,
  type PatientFormValues,
} from './patientForm';

const TODAY = '2027-01-12';
const INITIAL_VALUES: PatientFormValues = {
  ...buildPatientFormValues(),
  dob: '01/01/1938',
  allergies: 'Latex',
  defaultTaskCodes: ['bathing'],
};

test('the changes contain only the edited fields', () => {
  const values: PatientFormValues = {
    ...INITIAL_VALUES,
    allergies: '',
    defaultTaskCodes: ['bathing'],
  };

  expect(buildPatientChanges(INITIAL_VALUES, values, TODAY)).toEqual({
    allergies: '',
  });
});

test('an edited birth date is sent in ISO 8601', () => {
  const values = { ...INITIAL_VALUES, dob: 'Feb 1 1938' };

  expect(buildPatientChanges(INITIAL_VALUES, values, TODAY)).toEqual({
    dob: '1938-02-01',
  });
});
