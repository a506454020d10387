import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { findAddressError, hasOutsideAddress } from '@/lib/mail/mailRules';
import { useCurrentMember } from '@/stores/session';

import { AddressField } from './AddressField';
import type { MailEditor } from './useMailEditor';

const FIELDS = ['to', 'cc'] as const;

type Props = { editor: MailEditor; autoFocus: boolean };

export function RecipientFields({ editor: { draft, form, ruleInputs }, autoFocus }: Props): ReactNode {
  const { t } = useTranslation('mail');
  const { email } = useCurrentMember();
  const { content } = draft;
  const goesOutside =
    !content.secure && ruleInputs.canSendOutside !== false && hasOutsideAddress(content, ruleInputs.directory);
  return (
    <>
      {FIELDS.map((field) => (
        <AddressField
          key={field}
          label={t(`fields.${field}`)}
          placeholder={field === 'to' ? t('compose.addressPlaceholder') : undefined}
          autoFocus={autoFocus && field === 'to'}
          value={content[field]}
          onChange={(entry) => draft.update({ [field]: entry })}
          isRefused={(address) => findAddressError([address], content, ruleInputs) !== undefined}
          error={findAddressError(content[field].addresses, content, ruleInputs) ?? form.getError(field)}
        />
      ))}
      {goesOutside && (
        <Banner
          tone={email ? 'blue' : 'amber'}
          icon={Globe}
          message={email ? t('compose.outsideReplies', { email }) : t('compose.outsideNoReplies')}
          className="mt-2"
        />
      )}
    </>
  );
}
