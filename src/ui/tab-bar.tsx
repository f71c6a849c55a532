import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { Icon } from './icon';
import { layout } from './layout';
import { Text, TextGrowth } from './text';
import { colors, growth, size, space } from './theme';
import { Touchable } from './touchable';

export const TABS = [
  { route: 'index', label: 'tabs.bills', icon: 'bill' },
  { route: 'products', label: 'tabs.products', icon: 'box' },
  { route: 'settings', label: 'tabs.settings', icon: 'sliders' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layout.row, layout.column]}>
        {TABS.map(({ route, label, icon }) => {
          const current = state.routes[state.index]?.name === route;
          const color = current ? 'primary' : 'secondary';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={current}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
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
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.white, borderTopWidth: 1, borderTopColor: colors.rule },
  tab: { flex: 1, alignItems: 'center', minHeight: size.mainAction, paddingVertical: space.xs + 2 },
  current: { fontWeight: '700' },
});
