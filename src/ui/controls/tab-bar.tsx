import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { layout, useWide } from '@/ui/layout';
import { Text, TextGrowth } from '@/ui/text';
import { colors, growth, radius, size, space } from '@/ui/theme';
import { useLatest } from '@/ui/use-latest';
import { Icon } from './icon';
import { Touchable } from './touchable';

export const TABS = [
  { route: 'index', label: 'tabs.bills', icon: 'bill' },
  { route: 'products', label: 'tabs.products', icon: 'box' },
  { route: 'settings', label: 'tabs.settings', icon: 'sliders' },
] as const;

/** Along the bottom, or down the side of a wide window. */
export function TabBar({ state, navigation, insets: { top, bottom } }: BottomTabBarProps) {
  const open = useLatest((route: string) => navigation.navigate(route));
  return <Tabs shown={state.routes[state.index]?.name} top={top} bottom={bottom} onOpen={open} />;
}

interface TabsProps {
  shown: string | undefined;
  top: number;
  bottom: number;
  onOpen(route: string): void;
}

// Opening any screen renders the navigator under it again.
const Tabs = memo(function Tabs({ shown, top, bottom, onOpen }: TabsProps) {
  const wide = useWide();
  return (
    <View
      role="navigation"
      style={wide ? [styles.rail, { paddingTop: top }] : [styles.bar, { paddingBottom: bottom }]}
    >
      <View role="tablist" style={!wide && [layout.row, layout.column]}>
        {TABS.map(({ route, label, icon }) => {
          const current = shown === route;
          const color = current ? 'primary' : 'secondary';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={current}
              onPress={() => onOpen(route)}
              style={[styles.tab, wide ? styles.onRail : layout.fill, wide && current && styles.tinted]}
            >
              <Icon name={icon} color={color} />
              <TextGrowth value={growth.footer}>
                <Text variant="small" color={color} style={current && styles.current}>
                  {t(label)}
                </Text>
              </TextGrowth>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.white, borderTopWidth: 1, borderTopColor: colors.rule },
  rail: { backgroundColor: colors.white, borderRightWidth: 1, borderRightColor: colors.rule },
  onRail: { minWidth: 88, marginHorizontal: space.s, marginTop: space.s, borderRadius: radius.control },
  tinted: { backgroundColor: colors.tint },
  tab: { alignItems: 'center', minHeight: size.mainAction, paddingVertical: space.xs + 2 },
  current: { fontWeight: '700' },
});
