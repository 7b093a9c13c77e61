import openApi from '../../server/openapi.json';
import { createI18n } from '../i18n/createI18n';
import { AUDIT_CATEGORIES, listAuditActions } from './auditCategories';
import type { AuditAction } from './auditFilter';
import {
  describeAuditEntry,
  describeChangedFields,
  describeDevice,
} from './auditText';

const t = createI18n('en').getFixedT(null, ['audit', 'common']);
const NAMES = {
  userName: 'Carla Jiménez',
  patientName: 'Eleanor Whitfield',
  entityName: 'Dana Reyes',
};

test('every action has a sentence of its own', () => {
  const actions = [
    ...AUDIT_CATEGORIES.flatMap(listAuditActions),
    'added_later' as AuditAction,
  ];

  const sentences = actions.map(action =>
    describeAuditEntry({ ...NAMES, action }, t),
  );

  expect(new Set(sentences).size).toBe(actions.length);
  expect(sentences.filter(sentence => /[{}_]/.test(sentence))).toEqual([]);
});

test('a sentence names the user and the patient', () => {
  expect(describeAuditEntry({ ...NAMES, action: 'clocked_in' }, t)).toBe(
    'Carla Jiménez clocked in for Eleanor Whitfield',
  );
});

test('an entry without a user is attributed to the app', () => {
  expect(
    describeAuditEntry({ ...NAMES, userName: null, action: 'visit_missed' }, t),
  ).toBe('Porchnote marked a visit to Eleanor Whitfield as missed');
});

test('the parts of an address are listed once', () => {
  expect(describeChangedFields(['dob', 'city', 'postalCode'], t)).toBe(
    'Changed: date of birth, address',
  );
});

test('a task result is named by its care task', () => {
  expect(describeChangedFields(['tasks.oral_care'], t)).toBe(
    'Changed: Oral care',
  );
});

test('an unknown field is not shown by its identifier', () => {
  expect(describeChangedFields(['addedLater'], t)).toBe(
    'Changed: other details',
  );
});

test('a request without a device header has an unknown device', () => {
  expect(describeDevice({ uid: 'user-1', device: '' }, t)).toBe(
    'Unknown device',
  );
});

test('every field of an update request has a name', () => {
  const fields = Object.entries(openApi.components.schemas)
    .filter(([schemaName]) => schemaName.startsWith('Update'))
    .flatMap(([, schema]) => Object.keys(schema.properties))
    .filter(field => field !== 'version');

  const unnamedFields = fields.filter(field =>
    describeChangedFields([field], t).includes(t('unknown.field')),
  );

  expect(unnamedFields).toEqual([]);
});
