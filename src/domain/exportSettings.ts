/** Splits at the first space. The result is a suggestion, which the admin reviews before saving. */
export function splitDisplayName(displayName: string): {
  firstName: string;
  lastName: string;
} {
  const [firstName = '', ...otherNames] = displayName.split(' ');
  return { firstName, lastName: otherNames.join(' ') };
}
