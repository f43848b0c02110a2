import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { COLORS, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Logo } from './Logo';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Color of a status dot before the subtitle. */
  statusColor?: string;
  /** A tab shows the logo where a stacked screen shows the back button. */
  isTab?: boolean;
  /** Defaults to the previous route. */
  onBack?: () => void;
  headerAction?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  statusColor,
  isTab,
  onBack,
  headerAction,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useLayout();

  return (
    <View>
      <View style={[styles.row, isNarrow && styles.narrowRow]}>
        {isTab && !isNarrow && <Logo size={38} />}
        {!isTab && (
          <IconButton
            icon="chevron-back"
            label={t('goBack')}
            onPress={onBack ?? navigation.goBack}
            style={styles.edgeButton}
          />
        )}
        <View style={styles.titles}>
          <AppText
            role="heading"
            size={isNarrow ? 'body' : 'title'}
            weight="bold"
            numberOfLines={2}
            maxFontSizeMultiplier={isNarrow ? 1 : 1.15}
          >
            {title}
          </AppText>
          {subtitle ? (
            <View style={styles.subtitleRow}>
              {statusColor ? (
                <View style={[styles.statusDot, { backgroundColor: statusColor }]} />
              ) : null}
              <AppText
                size="caption"
                color={COLORS.textSecondary}
                numberOfLines={1}
                style={styles.subtitle}
              >
                {subtitle}
              </AppText>
            </View>
          ) : null}
        </View>
        <SyncBadge />
        {headerAction ? <View style={styles.edgeButton}>{headerAction}</View> : null}
      </View>
      <Svg width="100%" height={2}>
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={COLORS.accent}
          strokeWidth={2}
          strokeDasharray="9 5"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  narrowRow: { minHeight: 56, paddingHorizontal: SPACING.md },
  edgeButton: { marginHorizontal: -SPACING.md + 2 },
  titles: { flex: 1 },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  subtitle: { flexShrink: 1 },
  statusDot: { width: 8, height: 8, borderRadius: 4 },
});
