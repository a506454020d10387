import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Span, Text } from '@/components/Text';
import { useOpenLink } from '@/components/useOpenLink';
import { type Block, type ListItem, parseBlocks, type TextRun } from '@/lib/richText/parseBlocks';
import { buildRunStyle, READER_TEXT_STYLES } from '@/theme/richText';
import { useColors } from '@/theme/useColors';

function FormattedRun({ run }: { run: TextRun }): ReactNode {
  const colors = useColors();
  const openLink = useOpenLink();
  const { href, text } = run;
  const style = buildRunStyle(run, colors);
  if (!href) return <Span style={style}>{text}</Span>;
  return (
    <Span role="link" color="link" style={style} onPress={() => openLink(href)}>
      {text}
    </Span>
  );
}

function ListMarker({ item: { number, isChecked } }: { item: ListItem }): ReactNode {
  const { t } = useTranslation('editor');
  const { fontScale } = useWindowDimensions();
  if (isChecked === undefined) {
    return (
      <Text
        variant="reading"
        className="text-center"
        style={{ minWidth: 24 * fontScale, fontVariant: ['tabular-nums'] }}
      >
        {number === undefined ? '•' : `${number}.`}
      </Text>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t(isChecked ? 'reader.checked' : 'reader.unchecked')}
      style={{ padding: 3 * fontScale }}
    >
      <Icon
        icon={isChecked ? SquareCheck : Square}
        size={18 * fontScale}
        color={isChecked ? 'link' : 'foreground-muted'}
      />
    </View>
  );
}

type BlockOptions = { isSelectable: boolean; isInList: boolean };

function renderBlocks(blocks: Block[], options: BlockOptions): ReactNode {
  return blocks.map((block, index) => <BlockView key={index} block={block} {...options} />);
}

function BlockView({ block, isSelectable, isInList }: BlockOptions & { block: Block }): ReactNode {
  const spacing = { marginBottom: isInList ? 0 : 8 };
  if (block.type === 'quote') {
    return (
      <View className="border-border ps-3" style={[spacing, { borderStartWidth: 3 }]}>
        {renderBlocks(block.blocks, { isSelectable, isInList })}
      </View>
    );
  }
  if (block.type === 'list') {
    return (
      <View style={spacing}>
        {block.items.map((item, index) => (
          <View key={index} className="flex-row gap-1">
            <ListMarker item={item} />
            <View className="flex-1">{renderBlocks(item.blocks, { isSelectable, isInList: true })}</View>
          </View>
        ))}
      </View>
    );
  }
  return (
    <Text
      variant="reading"
      role={block.type === 'paragraph' ? undefined : 'heading'}
      selectable={isSelectable}
      style={[spacing, READER_TEXT_STYLES[block.type]]}
    >
      {block.runs.map((run, index) => (
        <FormattedRun key={index} run={run} />
      ))}
    </Text>
  );
}

type Props = { html: string; isSelectable?: boolean };

/** Shows the editor's HTML with native views. */
export const RichTextReader = memo(function RichTextReader({ html, isSelectable = true }: Props): ReactNode {
  return <View>{renderBlocks(parseBlocks(html), { isSelectable, isInList: false })}</View>;
});
