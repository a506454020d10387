import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { SecurePageImage } from '@/components/mail/SecurePageImage';
import { useScreenProtection } from '@/components/mail/useScreenProtection';
import { DarkScreen } from '@/components/media/DarkScreen';
import { MediaPager } from '@/components/media/MediaPager';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { QueryFallback } from '@/layout/QueryFallback';
import { useQueryState } from '@/layout/queryState';
import { ScreenHeader } from '@/layout/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { useSecurePages } from '@/services/mail/securePages';

/** An image or PDF of a secure mail, as the pages that the server watermarks. */
export function SecurePagesScreen({ route, navigation }: ScreenProps<'SecurePages'>): ReactNode {
  const { mailId, fileId, name } = route.params;
  const { t } = useTranslation(['mail', 'common']);
  const query = useSecurePages({ mailId, fileId });
  const isReady = useQueryState(query) === 'ready';
  const [index, setIndex] = useState(0);
  const [failedIndexes, setFailedIndexes] = useState<number[]>([]);
  useScreenProtection(true);

  const pages = useMemo(
    () =>
      (query.data?.pages ?? []).map((size, pageIndex) => ({
        id: String(pageIndex),
        kind: 'page',
        name,
        pageIndex,
        size,
      })),
    [query.data, name],
  );

  function renderPage({ pageIndex }: { pageIndex: number }): ReactNode {
    if (failedIndexes.includes(pageIndex)) return null;
    const recordFailure = (): void => setFailedIndexes((indexes) => [...indexes, pageIndex]);
    return <SecurePageImage mailId={mailId} fileId={fileId} pageIndex={pageIndex} onError={recordFailure} />;
  }

  return (
    <DarkScreen>
      <ScreenHeader variant="modal" title={name} subtitle={t('pages.viewOnly')} />
      <View className="flex-1 justify-center overflow-hidden">
        {isReady ? (
          <MediaPager
            items={pages}
            index={index}
            onIndexChange={setIndex}
            getSize={({ size }) => size}
            renderPicture={renderPage}
            player={null}
            pageClassName="bg-surface"
            onSwipeDown={navigation.goBack}
          />
        ) : (
          <QueryFallback query={query} skeleton={<Spinner />} errorTitle={t('pages.loadError')} />
        )}
      </View>
      {failedIndexes.includes(index) && (
        <Banner
          message={t('pages.pageError')}
          action={{ label: t('common:actions.retry'), onPress: () => setFailedIndexes([]) }}
          className="mx-4 my-2"
        />
      )}
      {pages.length > 1 && (
        <View className="flex-row items-center justify-center gap-4 py-1">
          <IconButton
            icon={ChevronLeft}
            label={t('pages.previous')}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Text variant="secondary" weight="medium" aria-live="polite">
            {t('pages.position', { position: index + 1, total: pages.length })}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('pages.next')}
            isDisabled={index === pages.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      )}
    </DarkScreen>
  );
}
