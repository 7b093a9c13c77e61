import { buildAuditQuery } from './auditFilter';

test('the query has ids and dates, and no names', () => {
  const query = buildAuditQuery({
    user: { uid: 'user-1', displayName: 'Carla Jiménez' },
    patient: { id: 'patient-1', name: 'Eleanor Whitfield' },
    dateRange: { from: '2027-01-01', to: '2027-01-31' },
  });

  expect(query).toEqual({
    uid: 'user-1',
    patientId: 'patient-1',
    from: '2027-01-01',
    to: '2027-01-31',
  });
});
