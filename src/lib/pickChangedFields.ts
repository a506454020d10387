import { shallow } from 'zustand/shallow';

/** Sending only these fields keeps the changes that others made to the rest while the form was open. */
export function pickChangedFields<Values extends object>(initialValues: Values, values: Values): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const name in values) {
    if (!shallow(values[name], initialValues[name])) changedFields[name] = values[name];
  }
  return changedFields;
}
