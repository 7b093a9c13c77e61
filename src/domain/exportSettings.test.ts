import { pickChangedValues, splitDisplayName } from './exportSettings';

test('picks edited and cleared fields only', () => {
  const changes = pickChangedValues(
    { providerId: '1', defaultPayerId: 'CTDSS', adpCompanyCode: 'X7Z' },
    { providerId: '2', defaultPayerId: '', adpCompanyCode: 'X7Z' },
  );

  expect(changes).toEqual({ providerId: '2', defaultPayerId: '' });
});

test.each([
  ['Carla Díaz', 'Carla', 'Díaz'],
  ['Ana de la Peña', 'Ana', 'de la Peña'],
  ['Cher', 'Cher', ''],
])('splits the display name %s', (displayName, firstName, lastName) => {
  expect(splitDisplayName(displayName)).toEqual({ firstName, lastName });
});
