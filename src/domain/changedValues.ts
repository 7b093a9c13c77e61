/**
 * Returns the fields of `values` that differ from `savedValues`, so that a save does not undo another user's
 * edit of the others. Arrays are compared by their items.
 */
export function pickChangedValues<Values extends object>(
  savedValues: Values,
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name of Object.keys(values) as (keyof Values)[]) {
    if (JSON.stringify(values[name]) !== JSON.stringify(savedValues[name])) {
      changes[name] = values[name];
    }
  }
  return changes;
}
