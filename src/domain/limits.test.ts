import openApi from '../../server/openapi.json';
import * as limits from './limits';

test.each([
  ['MAX_NAME_LENGTH', 'MedicationOperationRequest', 'name', 'maxLength'],
  [
    'MAX_SHORT_TEXT_LENGTH',
    'DiagnosisOperationRequest',
    'description',
    'maxLength',
  ],
  [
    'MAX_SHORT_TEXT_LENGTH',
    'EvvEventRequest',
    'locationMissingReason',
    'maxLength',
  ],
  ['MAX_SHORT_TEXT_LENGTH', 'SignatureRequest', 'unableReason', 'maxLength'],
  ['MAX_NOTE_LENGTH', 'NoteRequest', 'text', 'maxLength'],
  ['MAX_NOTE_LENGTH', 'TaskResultRequest', 'note', 'maxLength'],
  ['MAX_TIME_REPORT_LENGTH', 'TimeReportRequest', 'text', 'maxLength'],
  ['MAX_SIGNATURE_PATH_LENGTH', 'SignatureRequest', 'svgPath', 'maxLength'],
  ['MAX_PHOTOS_PER_NOTE', 'NoteRequest', 'photoIds', 'maxItems'],
])('%s is the limit of %s.%s', (limitName, schemaName, fieldName, keyword) => {
  const field = openApi.components.schemas[schemaName].properties[fieldName];
  const nonNullField = field.anyOf?.[0] ?? field;

  expect(nonNullField).toHaveProperty(keyword, limits[limitName]);
});

test('MAX_PAGE_SIZE is the limit of a list request', () => {
  const { parameters } = openApi.paths['/patients'].get;

  const limitParameter = parameters.find(({ name }) => name === 'limit');

  expect(limitParameter.schema.maximum).toBe(limits.MAX_PAGE_SIZE);
});
