import { buildMember } from '@tests/directory';

import { pickChangedFields } from '@/lib/pickChangedFields';

import { memberFormSchema, toMemberFormValues } from './formSchemas';

const initialValues = toMemberFormValues(buildMember('mina', 'Mina Kim', { formattedPhones: ['+1 202-555-0142'] }));

function getUpdate(editedValues: object) {
  return pickChangedFields(initialValues, memberFormSchema.parse({ ...initialValues, ...editedValues }));
}

test('an empty phone field is not a change', () => {
  expect(getUpdate({ phones: ['+1 202-555-0142', ' '] })).toEqual({});
});

test('a cleared email field is sent as null', () => {
  expect(getUpdate({ email: '' })).toEqual({ email: null });
});
