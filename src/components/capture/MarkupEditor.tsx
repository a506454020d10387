import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getRotatedSize, type CaptureItem } from '@/lib/media/captureItem';
import { fitSize } from '@/lib/media/geometry';
import type { MarkupTool, Stroke } from '@/lib/media/markup';
import { MARKUP_COLORS } from '@/theme/markupColors';
import { COMPACT_FONT_SCALE } from '@/theme/typography';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { MeasuredArea } from '../media/MeasuredArea';
import { Text } from '../Text';
import { MarkupCanvas } from './MarkupCanvas';

const TOOLS = [
  { tool: 'pen', icon: PenLine },
  { tool: 'arrow', icon: MoveUpRight },
  { tool: 'circle', icon: Circle },
] as const;

type Props = { item: CaptureItem; onChange: (strokes: Stroke[]) => void; onDone: () => void };

export function MarkupEditor({ item, onChange, onDone }: Props): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const isLargeText = useIsLargeText();
  const [selectedTool, setSelectedTool] = useState<MarkupTool>('pen');
  const [selectedColor, setSelectedColor] = useState<string>(MARKUP_COLORS[0].value);

  return (
    <>
      <View className="flex-row items-center gap-3 px-4 py-2.5">
        <Text role="heading" variant="header" maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="flex-1">
          {t('markup.title')}
        </Text>
        <IconButton
          icon={Undo}
          variant="filled"
          label={t('common:actions.undo')}
          isDisabled={item.strokes.length === 0}
          onPress={() => onChange(item.strokes.slice(0, -1))}
        />
        <Button
          label={t('common:actions.done')}
          size="small"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          onPress={onDone}
        />
      </View>
      <MeasuredArea className="items-center justify-center">
        {(areaSize) => (
          <MarkupCanvas
            item={item}
            size={fitSize(getRotatedSize(item), areaSize)}
            tool={selectedTool}
            color={selectedColor}
            onStroke={(stroke) => onChange([...item.strokes, stroke])}
          />
        )}
      </MeasuredArea>
      <View className="gap-3 p-4">
        <View role="radiogroup" aria-label={t('markup.color')} className="flex-row justify-center gap-2">
          {MARKUP_COLORS.map(({ name, value }) => (
            <Pressable
              key={name}
              role="radio"
              aria-label={t(`markup.colors.${name}`)}
              aria-checked={value === selectedColor}
              onPress={() => setSelectedColor(value)}
              className="h-11 w-11 items-center justify-center active:opacity-70"
            >
              <View
                className="h-8 w-8 items-center justify-center rounded-full border-2 border-white"
                style={{ backgroundColor: value }}
              >
                {value === selectedColor && <Icon icon={Check} size={16} color="black" strokeWidth={3} />}
              </View>
            </Pressable>
          ))}
        </View>
        <View role="radiogroup" aria-label={t('markup.tool')} className="flex-row gap-2">
          {TOOLS.map(({ tool, icon }) => {
            const isSelected = tool === selectedTool;
            return (
              <Pressable
                key={tool}
                role="radio"
                aria-checked={isSelected}
                onPress={() => setSelectedTool(tool)}
                className={`min-h-12 flex-1 items-center justify-center rounded-control active:opacity-70 ${isLargeText ? 'pt-2.5' : 'flex-row gap-1.5'} ${isSelected ? 'bg-white' : 'bg-fill'}`}
              >
                <Icon icon={icon} size={18} color={isSelected ? 'black' : 'foreground'} />
                <Text variant="secondary" weight="semibold" color={isSelected ? 'black' : 'foreground'}>
                  {t(`markup.tools.${tool}`)}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </View>
    </>
  );
}
