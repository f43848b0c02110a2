import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Icon } from '@/components/ui';
import { TONES, type Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

const DIRECTION_ICONS = {
  increase: 'arrow-up',
  decrease: 'arrow-down',
  noChange: undefined,
} as const;
type Direction = keyof typeof DIRECTION_ICONS;

interface FigureChangeProps {
  value: number | null;
  /** Null when the previous period has nothing to compare with. */
  previousValue: number | null;
  isPercent?: boolean;
  /** The direction that is an improvement. Without it the change is shown as neutral. */
  improvementDirection?: 'increase' | 'decrease';
  /** Draws the change on a light badge, for a dark background. */
  isBadge?: boolean;
}

function getDirection(difference: number): Direction {
  if (difference === 0) return 'noChange';
  return difference > 0 ? 'increase' : 'decrease';
}

function getTone(
  direction: Direction,
  improvementDirection: FigureChangeProps['improvementDirection'],
): Tone {
  if (!improvementDirection || direction === 'noChange') return 'neutral';
  return direction === improvementDirection ? 'pass' : 'reject';
}

export function FigureChange({
  value,
  previousValue,
  isPercent,
  improvementDirection,
  isBadge,
}: FigureChangeProps): ReactElement | null {
  const { t } = useTranslation('reports');
  const { formatCount, formatDecimal } = useFormatters();
  if (value === null || previousValue === null) return null;

  const direction = getDirection(value - previousValue);
  const magnitude = Math.abs(value - previousValue);
  const amount = isPercent
    ? t('headline.percentagePoints', { value: formatDecimal(magnitude) })
    : formatCount(magnitude);
  const description = t(`headline.${direction}`, { amount });
  const icon = DIRECTION_ICONS[direction];
  const label = icon ? amount : description;
  const tone = getTone(direction, improvementDirection);

  return (
    <View accessible role="img" aria-label={description} style={styles.change}>
      {isBadge ? (
        <Badge label={label} icon={icon} tone={tone} />
      ) : (
        <>
          {icon && <Icon name={icon} size={14} color={TONES[tone].text} />}
          <AppText size="caption" weight="semibold" color={TONES[tone].text}>
            {label}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center' },
});
