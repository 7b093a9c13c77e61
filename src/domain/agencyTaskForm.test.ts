import { buildTaskChanges, buildTaskRequest } from './agencyTaskForm';

const TIME_ZONE = 'America/New_York';
const VALUES = {
  title: 'Renew CPR certificate',
  assigneeUid: 'user-1',
  assigneeName: 'Carla Jiménez',
  dueDate: '2027-03-14',
  dueTime: '17:00',
  visitId: 'visit-1',
};

test("reads the due time in the organisation's time zone", () => {
  expect(buildTaskRequest(VALUES, TIME_ZONE).dueAt).toBe(
    '2027-03-14T21:00:00.000Z',
  );
});

test('an edit sends only the fields that changed', () => {
  expect(
    buildTaskChanges(VALUES, { ...VALUES, visitId: '' }, TIME_ZONE),
  ).toEqual({ visitId: null });
});
