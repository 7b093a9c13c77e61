import { splitDisplayName } from './exportSettings';

test.each([
  ['Carla Díaz', 'Carla', 'Díaz'],
  ['Ana de la Peña', 'Ana', 'de la Peña'],
  ['Cher', 'Cher', ''],
])('splits the display name %s', (displayName, firstName, lastName) => {
  expect(splitDisplayName(displayName)).toEqual({ firstName, lastName });
});
