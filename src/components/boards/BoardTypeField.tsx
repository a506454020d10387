import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { BoardType } from '@/api/generated/types.gen';
import { Card } from '@/components/Card';
import { CheckMark } from '@/components/Checkbox';
import { Field } from '@/components/Field';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { BOARD_TYPES } from '@/lib/boards/schemas';

import { BOARD_APPEARANCES } from './boardAppearances';

type Props = { value: BoardType; isReadOnly: boolean; onChange: (type: BoardType) => void };

export function BoardTypeField({ value, isReadOnly, onChange }: Props): ReactNode {
  const { t } = useTranslation('boards');

  function renderType(type: BoardType): ReactNode {
    return (
      <ListRow
        leading={<IconTile {...BOARD_APPEARANCES[type]} />}
        title={t(`types.${type}.name`)}
        subtitle={t(`types.${type}.description`)}
        subtitleLines={3}
        trailing={!isReadOnly && <CheckMark isChecked={type === value} />}
      />
    );
  }

  if (isReadOnly) {
    return (
      <Field label={t('form.type')} hint={t('form.typeHint')}>
        <Card padding="none">{renderType(value)}</Card>
      </Field>
    );
  }
  return (
    <Field label={t('form.type')} hint={t('form.typeHint')}>
      <View role="radiogroup" aria-label={t('form.type')}>
        <RowGroup>
          {BOARD_TYPES.map((type) => (
            <Pressable
              key={type}
              role="radio"
              aria-checked={type === value}
              onPress={() => onChange(type)}
              className="active:bg-fill"
            >
              {renderType(type)}
            </Pressable>
          ))}
        </RowGroup>
      </View>
    </Field>
  );
}
