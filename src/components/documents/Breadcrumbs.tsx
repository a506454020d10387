import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
// Unlike React Native's, this one also scrolls inside a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import type { FolderLink } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/theme/useIsLargeText';

type ItemProps = { label: string; isCurrent: boolean; onPress: () => void };

function BreadcrumbItem({ label, isCurrent, onPress }: ItemProps): ReactNode {
  const widthClassName = useIsLargeText() ? 'max-w-72' : 'max-w-48';
  if (isCurrent) {
    return (
      <Text variant="secondary" weight="semibold" numberOfLines={1} className={widthClassName}>
        {label}
      </Text>
    );
  }
  return (
    <Pressable
      role="link"
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 justify-center active:opacity-60 ${widthClassName}`}
    >
      <Text variant="secondary" color="foreground-muted" numberOfLines={1} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

type Props = {
  path: FolderLink[];
  /** The folder in view. Here and in `onOpen`, `null` is the list of root folders. */
  currentId?: string | null;
  onOpen: (folderId: string | null) => void;
};

export function Breadcrumbs({ path, currentId, onOpen }: Props): ReactNode {
  const { t } = useTranslation('documents');
  const scrollRef = useRef<ScrollView>(null);
  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        <View className="min-h-11 flex-row items-center gap-1.5">
          <BreadcrumbItem label={t('title')} isCurrent={currentId === null} onPress={() => onOpen(null)} />
          {path.map(({ id, name }) => (
            <Fragment key={id}>
              <Icon icon={ChevronRight} size={16} />
              <BreadcrumbItem label={name} isCurrent={id === currentId} onPress={() => onOpen(id)} />
            </Fragment>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
