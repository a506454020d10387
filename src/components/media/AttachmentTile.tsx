import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { AttachmentView } from '@/api/generated';
import { formatDuration } from '@/lib/formatNumber';
import { getAttachmentLabel } from '@/lib/media/attachmentText';
import { usePendingUploadCount } from '@/services/uploads';
import { COMPACT_FONT_SCALE } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { AttachmentImage } from './AttachmentImage';
import { getFileAppearance } from './FileTypeTile';
import { MediaLabel } from './MediaLabel';
import { PictureOutline } from './PictureOutline';
import { UploadOverlay } from './UploadOverlay';

type Props = {
  attachment: AttachmentView;
  /** Uses the display-size image. */
  isLarge?: boolean;
  showsCaption?: boolean;
  /** The number of further attachments that this tile represents. */
  overflowCount?: number;
  /** Leave out inside a card that is itself a button. */
  onPress?: () => void;
  onLongPress?: () => void;
};

function FileTileContent({ attachment }: Pick<Props, 'attachment'>): ReactNode {
  const { icon, tone } = getFileAppearance(attachment);
  // The control of an upload takes the position of the icon.
  const isUploaded = usePendingUploadCount([attachment.id]) === 0;
  const backgroundColor = useColors()[`${tone}-tint`];
  return (
    <View className="absolute inset-0 items-center justify-center gap-1 px-1.5" style={{ backgroundColor }}>
      {isUploaded ? <Icon icon={icon} size={22} color={tone} /> : <View className="h-11" />}
      <Text
        variant="caption"
        weight="medium"
        color={tone}
        numberOfLines={isUploaded ? 2 : 1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="max-w-full text-center"
      >
        {attachment.name}
      </Text>
    </View>
  );
}

function MediaTileContent({ attachment, isLarge, showsCaption, overflowCount }: Props): ReactNode {
  const { id, kind, durationSec, caption } = attachment;
  // The progress ring of an upload takes the position of the play icon.
  const isUploaded = usePendingUploadCount([id]) === 0;
  const image = <AttachmentImage attachment={attachment} isLarge={isLarge} />;
  if (overflowCount) {
    return (
      <>
        {image}
        <View className="absolute inset-0 items-center justify-center bg-black/55">
          <Text variant="title" color="white">{`+${overflowCount}`}</Text>
        </View>
      </>
    );
  }
  const cornerText = durationSec ? formatDuration(durationSec) : showsCaption && caption;
  return (
    <>
      {image}
      <PictureOutline />
      {kind === 'video' && isUploaded && (
        <View
          className={`items-center justify-center rounded-full bg-black/65 ${isLarge ? 'h-12 w-12' : 'h-[30px] w-[30px]'}`}
        >
          <Icon icon={Play} size={isLarge ? 22 : 14} color="white" />
        </View>
      )}
      {cornerText ? <MediaLabel text={cornerText} /> : null}
    </>
  );
}

/** One cell of a grid or strip. It fills its parent, which sets the size before any image loads. */
export function AttachmentTile(props: Props): ReactNode {
  const { attachment, overflowCount, onPress, onLongPress } = props;
  const { t } = useTranslation('media');
  const label = getAttachmentLabel(attachment);
  const content = attachment.hasPreview ? <MediaTileContent {...props} /> : <FileTileContent attachment={attachment} />;
  if (!onPress) {
    return (
      <View className="flex-1 items-center justify-center overflow-hidden rounded-control bg-fill">{content}</View>
    );
  }
  return (
    <View className="flex-1 overflow-hidden rounded-control bg-fill">
      <Pressable
        role="button"
        aria-label={overflowCount ? t('attachments.withOverflow', { label, count: overflowCount }) : label}
        onPress={() => onPress()}
        onLongPress={onLongPress}
        className="flex-1 items-center justify-center active:opacity-80"
      >
        {content}
      </Pressable>
      <UploadOverlay attachment={attachment} label={label} />
    </View>
  );
}
