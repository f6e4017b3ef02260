import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type AccessibilityProps } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Icon } from '@/components/atoms/icon';
import { Touchable } from '@/components/atoms/touchable';
import { FONTS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import type { TabRoutes } from './routes';

const TAB_ICONS = { Home: 'home', Search: 'search', Ask: 'ask', Organise: 'tag' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surfaceRecessed, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const label = t(`tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        // iOS has no trait for the tab role, so the label says it, as in React Navigation's own bar.
        const roleProps: AccessibilityProps =
          Platform.OS === 'ios'
            ? {
                role: 'button',
                'aria-label': t('tabs.position', {
                  label,
                  number: index + 1,
                  total: state.routes.length,
                }),
              }
            : { role: 'tab' };

        function selectTab(): void {
          // Lists scroll to their top on this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name);
        }

        return (
          <Touchable
            key={route.key}
            testID={`tab-${name}`}
            {...roleProps}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[name]} size={24} color={color} />
            <AppText
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={isSelected && styles.selectedLabel}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: 6 },
  selectedLabel: { fontFamily: FONTS.bold },
});
