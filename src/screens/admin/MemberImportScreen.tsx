import type { ReactNode } from 'react';

import { ImportPreviewStep } from '@/components/admin/ImportPreviewStep';
import { ImportResultStep } from '@/components/admin/ImportResultStep';
import { ImportStartStep } from '@/components/admin/ImportStartStep';
import { useMemberImport } from '@/services/admin/memberImport';

export function MemberImportScreen(): ReactNode {
  const { preview, result, ...controls } = useMemberImport();
  if (result) return <ImportResultStep report={result} />;
  return preview ? <ImportPreviewStep preview={preview} {...controls} /> : <ImportStartStep {...controls} />;
}
