import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Span } from '@/components/Text';

import { TABS, type Tab } from './tabs';
import type { TabParams } from './types';

const BottomTabs = createBottomTabNavigator<TabParams>();

type TabButtonProps = { tab: Tab; isSelected: boolean; onPress: () => void };

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const badgeCount = tab.useBadgeCount?.() ?? 0;
  const label = t(`tabs.${tab.name}`);
  const color = isSelected ? 'link' : 'foreground-muted';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('tabs.withBadge', { label, count: badgeCount }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="min-h-14 min-w-11 grow items-center justify-center gap-0.5 active:opacity-60"
    >
      <View>
        <Icon icon={tab.icon} size={24} color={color} />
        <View className="absolute -top-1 w-10 items-start" style={{ start: 16 }}>
          <CountBadge count={badgeCount} variant="alert" />
        </View>
      </View>
      <Span
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        allowFontScaling={false}
        className="min-w-14 text-center text-[11px] leading-[14px]"
      >
        {label}
      </Span>
    </Pressable>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          onPress={() => {
            // A list scrolls to its top on this event when its tab is already selected.
            navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
            navigation.navigate(tab.name);
          }}
        />
      ))}
    </View>
  );
}

export function TabNavigator(): ReactNode {
  const { i18n } = useTranslation();
  return (
    <BottomTabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      // The key remounts the screens, so that memoized dates and labels follow a language change.
      screenLayout={({ children }) => (
        <View key={i18n.language} className="flex-1">
          {children}
        </View>
      )}
    >
      {TABS.map(({ name, component }) => (
        <BottomTabs.Screen key={name} name={name} component={component} />
      ))}
    </BottomTabs.Navigator>
  );
}
