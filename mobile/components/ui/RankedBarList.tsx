import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from './AppText';
import { CollapsibleList } from './CollapsibleList';
import { Icon } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Touchable } from './Touchable';

/** The same in every row, so that all bars share one scale. */
const CAPTION_WIDTH = 116;

interface RankedRow {
  id: string;
  label: string;
  /** Sets the bar's length, relative to the first row's. */
  value: number;
  figure: string;
  secondaryFigure?: string;
  caption?: string;
}

interface RankedBarListProps {
  /** In descending order of `value`. */
  rows: RankedRow[];
  selectedId?: string;
  onPress?: (id: string) => void;
  barColor?: string;
  collapsedRowCount?: number;
}

export function RankedBarList({
  rows,
  selectedId,
  onPress,
  barColor = COLORS.navy,
  collapsedRowCount = 5,
}: RankedBarListProps): ReactElement {
  const { joinDetails } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const maxValue = rows[0]?.value || 1;

  function renderRow({
    id,
    label,
    value,
    figure,
    secondaryFigure,
    caption,
  }: RankedRow): ReactElement {
    const isSelected = id === selectedId;
    const Row = onPress ? Touchable : View;
    return (
      <Row
        key={id}
        accessible
        aria-label={joinDetails(label, figure, secondaryFigure, caption)}
        accessibilityState={{ selected: isSelected }}
        onPress={onPress && (() => onPress(id))}
        style={[styles.row, isSelected && styles.selectedRow]}
      >
        <View style={styles.line}>
          {isSelected && <Icon name="checkmark-circle" size={16} color={COLORS.accentText} />}
          <AppText size="label" weight={isSelected ? 'semibold' : 'regular'} style={styles.fill}>
            {label}
          </AppText>
          <AppText size="label" weight="bold" kind="figure">
            {figure}
          </AppText>
          {secondaryFigure ? (
            <View style={styles.secondaryFigure}>
              <AppText size="label" kind="figure" color={COLORS.textSecondary}>
                {secondaryFigure}
              </AppText>
            </View>
          ) : null}
        </View>
        <View style={styles.line}>
          <View style={styles.fill}>
            <ProgressBar
              fraction={value / maxValue}
              color={isSelected ? COLORS.accent : barColor}
            />
          </View>
          {caption ? (
            <View style={[styles.caption, { width: CAPTION_WIDTH * fontScale }]}>
              <AppText size="caption" color={COLORS.textSecondary}>
                {caption}
              </AppText>
            </View>
          ) : null}
        </View>
      </Row>
    );
  }

  return (
    <View style={styles.list}>
      <CollapsibleList items={rows} collapsedCount={collapsedRowCount} renderItem={renderRow} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, marginHorizontal: -SPACING.sm },
  row: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.control,
  },
  selectedRow: { backgroundColor: COLORS.accentTint },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  fill: { flex: 1 },
  secondaryFigure: { minWidth: 50, alignItems: 'flex-end' },
  caption: { maxWidth: '60%', alignItems: 'flex-end' },
});
