import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsentGroups } from '@/services/unsentGroups';
import { countUnsentGroups } from '@/sync/uploads/unsentGroups';

import { Banner } from '../Banner';

// Most writes are acknowledged sooner, and a banner for each would make the screen jump.
const APPEARANCE_DELAY_MS = 1500;

function Delayed({ children }: { children: ReactNode }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible ? children : null;
}

/** Links to "Waiting to send". Renders nothing while everything is sent. */
export function UnsentBanner(): ReactNode {
  const { t } = useTranslation('uploads');
  const navigation = useNavigation();
  const { totalCount, blockedCount } = countUnsentGroups(useUnsentGroups());
  if (totalCount === 0) return null;

  const action = { label: t('banner.view'), onPress: () => navigation.navigate('WaitingToSend') };
  return (
    <Delayed>
      {blockedCount > 0 ? (
        <Banner tone="red" icon={CircleAlert} message={t('banner.blocked', { count: blockedCount })} action={action} />
      ) : (
        <Banner tone="blue" icon={CloudUpload} message={t('banner.waiting', { count: totalCount })} action={action} />
      )}
    </Delayed>
  );
}
