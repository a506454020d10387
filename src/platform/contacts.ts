import { Contact } from 'expo-contacts';

type NewContact = {
  name: string;
  company: string;
  department?: string;
  title: string;
  phones: string[];
  email: string | null;
};

export type PickedContact = { name: string; emails: string[] };

/** Both methods need the contacts permission. */
export interface ContactsAdapter {
  /** Opens the system's form, where the user chooses the account. Resolves to false if they cancel. */
  saveContact(contact: NewContact): Promise<boolean>;
  /** Opens the system's picker. Resolves to null if the user cancels. */
  pickContact(): Promise<PickedContact | null>;
}

export function createContactsAdapter(): ContactsAdapter {
  return {
    saveContact: ({ name, company, department, title, phones, email }) =>
      Contact.presentCreateForm({
        // The directory holds one name, and no rule splits it correctly in every language.
        givenName: name,
        company,
        department,
        jobTitle: title,
        phones: phones.map((number) => ({ label: 'work', number })),
        emails: email ? [{ label: 'work', address: email }] : [],
      }),

    async pickContact() {
      const contact = await Contact.presentPicker();
      if (!contact) return null;
      const [name, emails] = await Promise.all([contact.getFullName(), contact.getEmails()]);
      return { name, emails: emails.flatMap(({ address }) => address || []) };
    },
  };
}
