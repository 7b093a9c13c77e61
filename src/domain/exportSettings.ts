/** Helpers for the export settings forms. The server normalises and checks each identifier. */

/** Returns the edited fields only, so that a save does not undo another admin's change to the others. */
export function pickChangedValues<Values extends object>(
  savedValues: Values,
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name of Object.keys(values) as (keyof Values)[]) {
    if (values[name] !== savedValues[name]) {
      changes[name] = values[name];
    }
  }
  return changes;
}

/** Splits at the first space. The result is a suggestion, which the admin reviews before saving. */
export function splitDisplayName(displayName: string): {
  firstName: string;
  lastName: string;
} {
  const [firstName = '', ...otherNames] = displayName.split(' ');
  return { firstName, lastName: otherNames.join(' ') };
}
