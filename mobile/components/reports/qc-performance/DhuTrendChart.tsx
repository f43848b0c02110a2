import type { DhuTrend } from '@topstitch/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { AppText, LeftToRightView } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

const CHART_HEIGHT = 72;
const DOT_RADIUS = 4;

/** Draws DHU from zero to its peak. `trend` must have at least two points. */
export function DhuTrendChart({ trend }: { trend: DhuTrend }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate, formatPercent, joinDetails } = useFormatters();
  const [width, setWidth] = useState(0);
  const values = trend.points.map((point) => point.dhuPercent ?? 0);
  const lastIndex = values.length - 1;
  const peakValue = Math.max(...values);
  const peakIndex = values.indexOf(peakValue);

  const getX = (index: number): number =>
    DOT_RADIUS + (index / lastIndex) * (width - 2 * DOT_RADIUS);
  const getY = (value: number): number =>
    DOT_RADIUS + (1 - value / (peakValue || 1)) * (CHART_HEIGHT - 2 * DOT_RADIUS);
  const linePoints = values.map((value, index) => `${getX(index)},${getY(value)}`).join(' ');
  const areaPoints = `${getX(0)},${getY(0)} ${linePoints} ${getX(lastIndex)},${getY(0)}`;

  function getPointLabel(index: number): string {
    const label = trend.points[index]?.label ?? '';
    return trend.interval === 'day' ? formatDate(label) : label;
  }
  const peakLabel = joinDetails(
    t('trend.peak', { percent: formatPercent(peakValue) }),
    getPointLabel(peakIndex),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails(t(`trend.${trend.interval}`), peakLabel)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      <LeftToRightView
        style={{ alignItems: peakIndex < lastIndex / 2 ? 'flex-start' : 'flex-end' }}
      >
        <AppText size="caption" color={COLORS.textOnDarkSecondary}>
          {peakLabel}
        </AppText>
      </LeftToRightView>
      <Svg width="100%" height={CHART_HEIGHT}>
        <Polygon points={areaPoints} fill={COLORS.navyRaised} fillOpacity={0.7} />
        <Polyline
          points={linePoints}
          fill="none"
          stroke={COLORS.accent}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Circle
          cx={getX(peakIndex)}
          cy={getY(peakValue)}
          r={DOT_RADIUS - 1}
          fill={COLORS.textOnDark}
        />
      </Svg>
      <LeftToRightView style={styles.axis}>
        {[0, lastIndex].map((index) => (
          <AppText key={index} size="caption" color={COLORS.textOnDarkSecondary}>
            {getPointLabel(index)}
          </AppText>
        ))}
      </LeftToRightView>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, flexBasis: 124 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
