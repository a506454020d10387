import type { MailView } from '@/api/generated/types.gen';
import { type DraftForm, useDraftForm } from '@/components/editor/useDraftForm';
import { buildAddressEntry, EMPTY_MAIL_CONTENT, type MailContent } from '@/lib/mail/mailContent';
import { buildMailSchema, type MailRuleInputs } from '@/lib/mail/mailRules';
import type { MailParams } from '@/navigation/params/mail';
import { useDirectory } from '@/services/directory';
import { type DraftEditor, useDraft } from '@/services/drafts';
import { useMailOverview } from '@/services/mail/mailboxes';
import { mailDraftKind } from '@/sync/drafts/mailDraftKind';

export type MailEditor = { draft: DraftEditor<MailContent, MailView>; form: DraftForm; ruleInputs: MailRuleInputs };

export function useMailEditor({ mailId, to, attachments = [], content }: MailParams['MailCompose'] = {}): MailEditor {
  const initialContent = content ?? { ...EMPTY_MAIL_CONTENT, to: buildAddressEntry(to ? [to] : []), attachments };
  const draft = useDraft(mailDraftKind, { id: mailId, initialContent });
  const ruleInputs = { directory: useDirectory().data, canSendOutside: useMailOverview().data?.canSendOutside };
  return { draft, form: useDraftForm(draft, buildMailSchema(ruleInputs)), ruleInputs };
}
