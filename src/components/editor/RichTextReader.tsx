import {
  type CustomBlockRenderer,
  defaultSystemFonts,
  RenderHTML,
  type TNode,
  TNodeChildrenRenderer,
} from '@native-html/render';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useOpenLink } from '@/components/useOpenLink';
import { buildReaderStyles } from '@/theme/richText';
import { FONT_FAMILIES } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

const READER_FONTS = [...defaultSystemFonts, 'System', ...Object.values(FONT_FAMILIES)];

function ChecklistItem({ item }: { item: TNode }): ReactNode {
  const { t } = useTranslation('editor');
  const isChecked = item.attributes['data-checked'] === 'true';
  return (
    <View className="flex-row gap-2">
      <View role="img" aria-label={t(isChecked ? 'reader.checked' : 'reader.unchecked')} className="pt-[3px]">
        <Icon icon={isChecked ? SquareCheck : Square} size={18} color={isChecked ? 'link' : 'foreground-muted'} />
      </View>
      <View className="flex-1">
        <TNodeChildrenRenderer tnode={item} />
      </View>
    </View>
  );
}

const UnorderedList: CustomBlockRenderer = ({ InternalRenderer, ...props }) => {
  if (props.tnode.attributes['data-type'] !== 'taskList') return <InternalRenderer {...props} />;
  return (
    <View style={[props.style, { paddingLeft: 0 }]}>
      {props.tnode.children.map((item) => (
        <ChecklistItem key={item.nodeIndex} item={item} />
      ))}
    </View>
  );
};

/** The editor wraps the text of each list item in a paragraph, which takes no paragraph spacing. */
const Paragraph: CustomBlockRenderer = ({ TDefaultRenderer, style, ...props }) => {
  const { ulNestLevel, olNestLevel } = props.tnode.markers;
  const isInList = ulNestLevel >= 0 || olNestLevel >= 0;
  return <TDefaultRenderer {...props} style={isInList ? { ...style, marginBottom: 0 } : style} />;
};

const RENDERERS = { p: Paragraph, ul: UnorderedList };

type Props = { html: string; isSelectable?: boolean };

/** Shows the editor's HTML with native views. */
export const RichTextReader = memo(function RichTextReader({ html, isSelectable = true }: Props): ReactNode {
  const colors = useColors();
  const openLink = useOpenLink();
  const { width } = useWindowDimensions();
  // The library rebuilds its engine whenever one of these objects changes identity.
  const config = useMemo(
    () => ({
      tagsStyles: buildReaderStyles(colors),
      defaultTextProps: { selectable: isSelectable },
      renderersProps: {
        a: { onPress: (_event: unknown, url: string) => openLink(url) },
        ul: { markerBoxStyle: { paddingEnd: 5 } },
      },
    }),
    [colors, isSelectable, openLink],
  );
  return (
    <RenderHTML source={{ html }} contentWidth={width} systemFonts={READER_FONTS} renderers={RENDERERS} {...config} />
  );
});
