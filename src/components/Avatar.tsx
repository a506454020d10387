import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/lib/formatText';
import { useImageSource } from '@/services/fileSources';
import { pickTone } from '@/theme/pickTone';
import { useColors } from '@/theme/useColors';

import { Span } from './Text';

export type AvatarMember = { id: string; name: string; photoFileId?: string | null };

/** Covers the initials once the photo has loaded. */
function AvatarPhoto({ fileId }: { fileId: string }): ReactNode {
  const source = useImageSource(fileId, 'thumbnail');
  return <Image source={source} recyclingKey={fileId} cachePolicy="memory-disk" style={StyleSheet.absoluteFill} />;
}

type Props = { member: AvatarMember; size?: number };

/** Decorative: the member's name must be beside it or in the label of the control around it. */
export function Avatar({ member, size = 40 }: Props): ReactNode {
  const colors = useColors();
  const tone = pickTone(member.name);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[`${tone}-tint`] }}
    >
      <Span weight="semibold" color={tone} allowFontScaling={false} style={{ fontSize: Math.round(size * 0.36) }}>
        {getInitials(member.name)}
      </Span>
      {member.photoFileId ? <AvatarPhoto fileId={member.photoFileId} /> : null}
    </View>
  );
}
