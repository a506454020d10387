import { setOnline, startSignedInEngine } from '@tests/engine';
import { buildMailContent } from '@tests/mail';
import { renderHookWithProviders } from '@tests/render';

import { EMPTY_MAIL_CONTENT } from '@/lib/mail/mailContent';

import { useMailboxCounts } from './mailboxes';

test('a draft written offline counts toward Drafts', async () => {
  const app = await startSignedInEngine();
  setOnline(false);
  const base = { content: EMPTY_MAIL_CONTENT, revision: null, isSubmitted: false };
  await app.account.drafts.editDraft({ kindName: 'mail', id: 'mail-1', base }, () => buildMailContent());

  const { result } = renderHookWithProviders(useMailboxCounts, app);

  expect(result.current.drafts).toBe(1);
});
