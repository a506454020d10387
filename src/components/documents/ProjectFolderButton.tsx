import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

import { useOpenFolder } from './useOpenFolder';

type Props = { projectId: string };

/** A project's root folder has the project's id. */
export function ProjectFolderButton({ projectId }: Props): ReactNode {
  const { t } = useTranslation('documents');
  const openFolder = useOpenFolder();
  return <IconButton icon={Folder} label={t('folder.ofProject')} onPress={() => openFolder(projectId)} />;
}
