import { buildDirectory } from '@tests/directory';
import { buildMailContent } from '@tests/mail';

import { buildDirectoryIndex } from '@/lib/directory/directoryIndex';
import { describePickedFile } from '@/sync/uploads/upload';

import { buildAddressEntry, type MailContent } from './mailContent';
import { buildMailSchema, type MailRuleInputs } from './mailRules';

const OUTSIDE_ENTRY = buildAddressEntry(['carrier@example.org']);

const buildFile = (name: string, mime: string, size = 1000) => describePickedFile({ uri: '', name, mime }, name, size);
const getFutureTime = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();

function listInvalidFields(fields: Partial<MailContent>, inputs: Partial<MailRuleInputs> = {}) {
  const schema = buildMailSchema({ directory: buildDirectoryIndex(buildDirectory()), canSendOutside: true, ...inputs });
  return schema.safeParse(buildMailContent(fields)).error?.issues.flatMap(({ path }) => path) ?? [];
}

test.each<[string, Partial<MailContent>, string]>([
  ['no recipient', { to: buildAddressEntry([]) }, 'to'],
  ['a name left in the input', { cc: { addresses: [], typedText: 'Omar' } }, 'cc'],
  ['a disabled member', { cc: buildAddressEntry(['ana@harbor.example']) }, 'cc'],
  ['a blank subject', { subject: ' ' }, 'subject'],
  ['secure mail to an outside address', { secure: true, to: OUTSIDE_ENTRY }, 'to'],
  ['secure mail with a video', { secure: true, attachments: [buildFile('dock.mp4', 'video/mp4')] }, 'attachments'],
  [
    '30 MB to an outside address',
    { to: OUTSIDE_ENTRY, attachments: [buildFile('dock.mp4', 'video/mp4', 30e6)] },
    'attachments',
  ],
])('refuses %s', (_description, fields, expectedField) => {
  expect(listInvalidFields(fields)).toEqual([expectedField]);
});

test.each([
  [2, ['sendAt']],
  [10, []],
])('a time %i minutes ahead has the invalid fields %j', (minutes, expectedFields) => {
  expect(listInvalidFields({ sendAt: getFutureTime(minutes) })).toEqual(expectedFields);
});

test('accepts secure mail with an image and a PDF', () => {
  const attachments = [buildFile('site.jpg', 'image/jpeg'), buildFile('lease.pdf', 'application/pdf')];

  expect(listInvalidFields({ secure: true, attachments })).toEqual([]);
});

test('refuses an outside address when the server has no SMTP settings', () => {
  expect(listInvalidFields({ to: OUTSIDE_ENTRY }, { canSendOutside: false })).toEqual(['to']);
});

test('leaves outside addresses to the server until the directory has loaded', () => {
  expect(listInvalidFields({ secure: true }, { directory: undefined })).toEqual([]);
});
