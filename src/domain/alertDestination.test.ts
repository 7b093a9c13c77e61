import { getAlertDestination } from './alertDestination';

const RETURNED_CHART = { type: 'chart_returned', subjectId: 'id-1' } as const;

test.each([
  { isManager: false, isOwnVisit: true, expectedName: 'VisitDetail' },
  { isManager: true, isOwnVisit: true, expectedName: 'VisitDetail' },
  { isManager: true, isOwnVisit: false, expectedName: 'VisitOverview' },
])(
  'isManager=$isManager and isOwnVisit=$isOwnVisit open $expectedName',
  ({ expectedName, ...recipient }) => {
    expect(getAlertDestination(RETURNED_CHART, recipient)).toEqual({
      name: expectedName,
      params: { visitId: 'id-1' },
    });
  },
);

test('a visit that a caregiver no longer has opens nothing', () => {
  const recipient = { isManager: false, isOwnVisit: false };

  expect(getAlertDestination(RETURNED_CHART, recipient)).toBeNull();
});
