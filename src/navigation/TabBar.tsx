import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, type IconName } from '../components/common';
import { useTheme } from '../contexts/ThemeContext';
import { radii, spacing } from '../theme';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Map: 'map',
  Crew: 'people',
  Trips: 'route',
  Alerts: 'notifications',
  Settings: 'settings',
};

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outline,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'onPrimaryContainer' : 'textSecondary';
        const badge = descriptors[key].options.tabBarBadge;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={badge ? `${name}, ${badge} active` : name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[styles.indicator, isSelected && { backgroundColor: colors.primaryContainer }]}
              collapsable={false}
            >
              <Icon name={TAB_ICONS[name as keyof TabParamList]} color={color} />
              {Boolean(badge) && (
                <View style={[styles.badge, { backgroundColor: colors.onWarningContainer }]}>
                  <AppText variant="caption" color="surface" isBold allowFontScaling={false}>
                    {badge}
                  </AppText>
                </View>
              )}
            </View>
            <AppText
              variant="caption"
              color={color}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  badge: {
    position: 'absolute',
    top: -3,
    left: 32,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.round,
  },
  label: { fontWeight: '500' },
});
