import {
  isPatientSignatureExpired,
  isReturnedForAddedTask,
  listLatestSignatures,
  serialiseSignedContent,
} from './chartRules';

const VISIT = {
  submissionCount: 0,
  actualStart: '2027-01-12T14:00:00.000Z',
  tasks: [{ code: 'bathing', result: 'done', note: null }],
  notes: [],
};
const PATIENT = { diagnoses: [], medications: [] };

function listOutdatedSigners(visitChanges, patientChanges = {}) {
  return ['patient', 'staff'].filter(
    signer =>
      serialiseSignedContent(signer, VISIT, PATIENT) !==
      serialiseSignedContent(
        signer,
        { ...VISIT, ...visitChanges },
        { ...PATIENT, ...patientChanges },
      ),
  );
}

test('a changed task outdates both signatures', () => {
  const tasks = [{ code: 'bathing', result: 'refused', note: 'Too tired' }];

  expect(listOutdatedSigners({ tasks })).toEqual(['patient', 'staff']);
});

test('a new note outdates only the staff signature', () => {
  expect(listOutdatedSigners({ notes: [{ id: 'note-1' }] })).toEqual(['staff']);
});

test('a new medication outdates only the staff signature', () => {
  expect(
    listOutdatedSigners({}, { medications: [{ name: 'Metformin' }] }),
  ).toEqual(['staff']);
});

test('a signature does not carry over to the next submission', () => {
  expect(listOutdatedSigners({ submissionCount: 1 })).toContain('staff');
});

test("the server's spelling of the same clock-in time outdates nothing", () => {
  expect(
    listOutdatedSigners({ actualStart: '2027-01-12T14:00:00+00:00' }),
  ).toEqual([]);
});

test.each([
  [1, true],
  [2, false],
])(
  'second return, comment on submission %i: returned for an added task is %s',
  (submissionNumber, expected) => {
    const visit = {
      status: 'returned',
      submissionCount: 2,
      qaComments: [{ submissionNumber }],
    };

    expect(isReturnedForAddedTask(visit)).toBe(expected);
  },
);

test("a resubmitted chart shows the patient's signature and the new staff signature", () => {
  const signatures = [
    { id: 'first', signer: 'patient' },
    { id: 'second', signer: 'staff' },
    { id: 'third', signer: 'staff' },
  ];

  expect(listLatestSignatures(signatures).map(({ id }) => id)).toEqual([
    'first',
    'third',
  ]);
});

test.each([
  ['16:30', false],
  ['16:31', true],
])(
  "at %s, the patient's signature of 16:00 is expired: %s",
  (time, expected) => {
    const nowMs = Date.parse(`2027-01-12T${time}:00Z`);

    expect(isPatientSignatureExpired('2027-01-12T16:00:00Z', nowMs)).toBe(
      expected,
    );
  },
);
