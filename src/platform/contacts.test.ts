import { Contact } from 'expo-contacts';

import { createContactsAdapter } from './contacts';

jest.mock('expo-contacts', () => ({ Contact: { presentCreateForm: jest.fn(), presentPicker: jest.fn() } }));

const contacts = createContactsAdapter();

test('a contact without an email address is saved with no email entry', async () => {
  await contacts.saveContact({ name: 'Mina Kim', company: 'Harbor', title: '', phones: ['+12025550142'], email: null });

  expect(Contact.presentCreateForm).toHaveBeenCalledWith(
    expect.objectContaining({ phones: [{ label: 'work', number: '+12025550142' }], emails: [] }),
  );
});

test('a picked contact lists only the email entries that have an address', async () => {
  const contact = {
    getFullName: async () => 'Sam Lee',
    getEmails: async () => [{ id: '1' }, { id: '2', address: 'sam@example.com' }],
  };
  jest.mocked(Contact.presentPicker).mockResolvedValue(contact as Contact);

  expect(await contacts.pickContact()).toEqual({ name: 'Sam Lee', emails: ['sam@example.com'] });
});
