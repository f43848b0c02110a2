import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/ui';
import { TAB_ICONS, type TabName } from '@/constants/tabs';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useSafeAreaPadding } from '@/hooks/useSafeAreaPadding';

/** A bottom bar on a phone and a side rail on a tablet. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const safeAreaPadding = useSafeAreaPadding(isTablet ? 'paddingEnd' : 'paddingTop');

  return (
    <View role="tablist" style={[isTablet ? styles.rail : styles.bar, safeAreaPadding]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isActive = index === state.index;
        const color = isActive ? COLORS.text : COLORS.textSecondary;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            aria-label={t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            style={isTablet ? styles.railTab : styles.barTab}
          >
            <View
              collapsable={false}
              style={[styles.indicator, isActive && styles.activeIndicator]}
            >
              <Icon
                name={TAB_ICONS[name][isActive ? 'active' : 'inactive']}
                size={22}
                color={color}
              />
            </View>
            <AppText
              size="caption"
              weight={isActive ? 'bold' : 'regular'}
              color={color}
              numberOfLines={isTablet ? 2 : 1}
              maxFontSizeMultiplier={1.15}
              isCentered
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: COLORS.divider,
    backgroundColor: COLORS.surface,
  },
  rail: {
    justifyContent: 'center',
    borderEndWidth: 1,
    borderColor: COLORS.divider,
    backgroundColor: COLORS.surface,
  },
  barTab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '17%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm - 2,
  },
  railTab: {
    flex: 1,
    width: 96,
    maxHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  activeIndicator: { backgroundColor: COLORS.accentSelected },
});
