import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import type { IconComponent } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { i18n } from '@/i18n';

import { Sheet } from './Sheet';
import { SheetRow } from './SheetRow';
import { presentSheet } from './sheetStore';

export type SheetAction = {
  label: string;
  description?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

type Options = {
  /** Describe the item that the actions apply to. */
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Falsy entries are skipped, so an action can be written as `canEdit && { ... }`. */
  actions: (SheetAction | false | null | undefined)[];
};

/** Shows a menu and runs the chosen action as the sheet closes. */
export function showActionSheet({ title, subtitle, leading, actions }: Options): void {
  void presentSheet<SheetAction>((controls, finish) => (
    <Sheet {...controls} aria-label={title ?? i18n.t('actions.more')}>
      {title ? (
        <View className="-mt-1.5 px-1.5">
          <ListRow title={title} titleLines={2} subtitle={subtitle} leading={leading} />
          <Divider className="mx-3.5 mb-2" />
        </View>
      ) : null}
      {actions.map((action) => action && <SheetRow key={action.label} {...action} onPress={() => finish(action)} />)}
    </Sheet>
  )).then((action) => action?.onPress());
}
