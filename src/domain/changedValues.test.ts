import { pickChangedValues } from './changedValues';

test('picks edited and cleared fields only', () => {
  const changes = pickChangedValues(
    { providerId: '1', defaultPayerId: 'CTDSS', adpCompanyCode: 'X7Z' },
    { providerId: '2', defaultPayerId: '', adpCompanyCode: 'X7Z' },
  );

  expect(changes).toEqual({ providerId: '2', defaultPayerId: '' });
});

test('compares arrays by their items', () => {
  const changes = pickChangedValues(
    { weekdays: [1, 3], taskCodes: ['bathing'] },
    { weekdays: [1, 3], taskCodes: [] },
  );

  expect(changes).toEqual({ taskCodes: [] });
});
