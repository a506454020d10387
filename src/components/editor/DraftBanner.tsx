import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import type { DraftEditor } from '@/services/drafts';

import type { ComposeContent } from './useDraftForm';

/** The record was deleted, or its state no longer allows edits. */
const UNWRITABLE_STATUSES: (number | null)[] = [404, 409];

export type DraftProblem = { message: string; action?: { label: string; onPress: () => void } };

type Props = {
  draft: Pick<DraftEditor<ComposeContent>, 'refusal' | 'conflict' | 'saveAsNew'>;
  problem?: DraftProblem;
  handledRefusalCodes?: string[];
  onCompare: () => void;
};

/** Says why a draft cannot be sent, and offers a way to resolve it. */
export function DraftBanner({
  draft: { refusal, conflict, saveAsNew },
  problem,
  handledRefusalCodes = [],
  onCompare,
}: Props): ReactNode {
  const { t } = useTranslation('editor');
  if (refusal?.code === 'revision_conflict') {
    const action = conflict ? { label: t('conflict.compare'), onPress: onCompare } : undefined;
    return <Banner icon={MonitorSmartphone} message={t('conflict.banner')} action={action} className="mx-4 mb-2" />;
  }
  const refusalProblem = refusal &&
    !handledRefusalCodes.includes(refusal.code) && {
      message: refusal.message,
      action: UNWRITABLE_STATUSES.includes(refusal.status)
        ? { label: t('compose.saveAsNew'), onPress: saveAsNew }
        : undefined,
    };
  const shownProblem = problem ?? refusalProblem;
  return shownProblem && <Banner tone="red" icon={CircleAlert} {...shownProblem} className="mx-4 mb-2" />;
}
