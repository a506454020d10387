import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';

type Props = { message?: string };

/** Says on a record's screen that the server does not have a change to it yet, and links to "Waiting to send". */
export function UnsentChangeBanner({ message }: Props): ReactNode {
  const { t } = useTranslation(['sync', 'uploads']);
  const navigation = useNavigation();
  const action = { label: t('uploads:banner.view'), onPress: () => navigation.navigate('WaitingToSend') };
  return <Banner tone="blue" icon={CloudUpload} message={message ?? t('unsent.banner')} action={action} />;
}
