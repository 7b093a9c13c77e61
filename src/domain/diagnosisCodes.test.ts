import CODE_CASES from '../../server/tests/diagnosis_codes/code-cases.json';
import {
  mergeDiagnosisCodes,
  parseDiagnosisCode,
  searchCommonDiagnosisCodes,
} from './diagnosisCodes';

test.each(CODE_CASES)(
  'parses "$text" as the server does',
  ({ text, expectedCode }) => {
    expect(parseDiagnosisCode(text)).toBe(expectedCode);
  },
);

test.each([
  ['e119', 'E11.9'],
  ['diabetes type 2', 'E11.9'],
  ['high blood pressure', 'I10'],
  ['Presión alta', 'I10'],
  ['COPD', 'J44.9'],
  ['alzheimers', 'G30.9'],
])('the first built-in match for "%s" is %s', (query, expectedCode) => {
  expect(searchCommonDiagnosisCodes(query)[0]?.code).toBe(expectedCode);
});

test('a query without letters or digits matches nothing', () => {
  expect(searchCommonDiagnosisCodes('.*')).toEqual([]);
});

test('a code in both lists keeps its index and takes the later description', () => {
  const builtInEntry = { code: 'I10', description: 'Earlier text' };
  const importedEntry = { code: 'I10', description: 'Revised text' };
  const otherEntry = { code: 'I15.9', description: 'Secondary hypertension' };

  expect(
    mergeDiagnosisCodes([builtInEntry], [otherEntry, importedEntry]),
  ).toEqual([importedEntry, otherEntry]);
});
