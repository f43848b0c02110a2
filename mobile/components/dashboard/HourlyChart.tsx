import type { HourTotals } from '@topstitch/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart, type stackDataItem } from 'react-native-gifted-charts';
import { LeftToRightView } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { HourColumn, PLOT_HEIGHT } from './HourColumn';
import { TargetLine } from './TargetLine';

const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_WIDTH = 44;
const MIN_LABEL_WIDTH = 22;
/** Keeps the tallest bar and the target line inside the selected hour's highlight. */
const HEADROOM_RATIO = 1.08;

export interface HourSelectionProps {
  hours: HourTotals[];
  selectedHour: HourTotals;
  onSelect: (hourStart: string) => void;
}

function createStack(hour: HourTotals): stackDataItem {
  return {
    stacks: [
      { value: hour.passedCount, color: COLORS.pass },
      { value: hour.defectiveCount, color: COLORS.alter },
      { value: hour.rejectedCount, color: COLORS.reject },
    ],
  };
}

/** The bars are decorative. The columns above them take the taps and carry the text equivalent. */
export function HourlyChart({ hours, selectedHour, onSelect }: HourSelectionProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const columnWidth = width / hours.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const spacing = columnWidth - barWidth;
  const labelStep = Math.ceil((MIN_LABEL_WIDTH * fontScale) / columnWidth);
  const maxCount =
    HEADROOM_RATIO *
    Math.max(1, ...hours.flatMap((hour) => [hour.inspectedCount, hour.targetCount ?? 0]));

  return (
    <LeftToRightView
      style={styles.columns}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View
        style={[
          styles.highlight,
          {
            width: columnWidth,
            transform: [{ translateX: hours.indexOf(selectedHour) * columnWidth }],
          },
        ]}
      />
      {width > 0 && (
        <View aria-hidden style={styles.plot}>
          <View style={{ paddingHorizontal: spacing / 2 }}>
            <BarChart
              stackData={hours.map(createStack)}
              width={width}
              height={PLOT_HEIGHT}
              maxValue={maxCount}
              noOfSections={1}
              barWidth={barWidth}
              spacing={spacing}
              initialSpacing={0}
              endSpacing={0}
              stackBorderTopLeftRadius={4}
              stackBorderTopRightRadius={4}
              yAxisLabelWidth={0}
              yAxisThickness={0}
              yAxisExtraHeight={0}
              xAxisThickness={0}
              hideAxesAndRules
              hideYAxisText
              disablePress
              disableScroll
            />
          </View>
          <TargetLine
            width={width}
            height={PLOT_HEIGHT}
            levels={hours.map((hour) => (hour.targetCount ?? 0) / maxCount)}
            style={styles.targetLine}
          />
        </View>
      )}
      {hours.map((hour, index) => (
        <HourColumn
          key={hour.hourStart}
          hour={hour}
          hasLabel={index % labelStep === 0}
          isSelected={hour === selectedHour}
          onPress={() => onSelect(hour.hourStart)}
        />
      ))}
    </LeftToRightView>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: SPACING.sm,
    backgroundColor: COLORS.divider,
  },
  plot: {
    position: 'absolute',
    width: '100%',
    height: PLOT_HEIGHT + 1,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
    overflow: 'hidden',
  },
  targetLine: { position: 'absolute' },
});
