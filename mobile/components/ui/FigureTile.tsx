import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING, TONES, type Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface FigureTileProps {
  appearance: { icon: IconName; tone: Tone };
  label: string;
  value: string;
  /** Follows the value. Screen readers then read the tile's children, which include it. */
  change?: ReactNode;
  detail?: string | false;
  onPress?: () => void;
}

export function FigureTile({
  appearance,
  label,
  value,
  change,
  detail,
  onPress,
}: FigureTileProps): ReactElement {
  const { joinDetails } = useFormatters();
  const { isNarrow } = useLayout();
  const color = TONES[appearance.tone].text;

  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={change ? undefined : joinDetails(label, value, detail)}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.row}>
        <Icon name={appearance.icon} size={16} color={color} />
        <AppText
          size={isNarrow ? 'caption' : 'label'}
          weight="semibold"
          color={color}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      <View style={styles.row}>
        <View style={styles.figures}>
          <AppText kind="figure" size="heading" weight="bold">
            {value}
          </AppText>
          {change}
        </View>
        {onPress && <Icon name="chevron-forward" size={16} color={COLORS.textSecondary} />}
      </View>
      {detail ? (
        <AppText size="caption" color={COLORS.textSecondary}>
          {detail}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: SPACING.md, paddingEnd: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
