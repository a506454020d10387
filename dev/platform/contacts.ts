import type { ContactsAdapter } from '@/platform/contacts';

/** A browser has no address book, so its dialogs stand in for the system's form and picker. */
export function createBrowserContactsAdapter(): ContactsAdapter {
  return {
    saveContact: async (contact) => window.confirm(`Save this contact?\n${JSON.stringify(contact, null, 2)}`),
    async pickContact() {
      const input = window.prompt("The contact's email addresses, separated by commas");
      return input ? { name: 'Dana Cole', emails: input.split(',').map((email) => email.trim()) } : null;
    },
  };
}
