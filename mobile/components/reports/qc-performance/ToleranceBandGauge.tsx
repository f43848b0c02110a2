import { formatDeviation, type MeasurementPointSummary } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { AppText, LeftToRightView } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { calculateBandPosition } from '@/services/reports/measurementDrift';

const GAUGE_HEIGHT = 20;
const TRACK_HEIGHT = 8;
/** The band covers the middle of the track, which leaves room for a mean outside it. */
const BAND_WIDTH_PERCENT = 70;
const MAX_POSITION = 1.33;
const TRACK_PROPS = { y: (GAUGE_HEIGHT - TRACK_HEIGHT) / 2, height: TRACK_HEIGHT };

interface ToleranceBandGaugeProps {
  summary: MeasurementPointSummary;
  color: string;
}

function getX(bandPosition: number): string {
  const clampedPosition = Math.min(Math.max(bandPosition, -MAX_POSITION), MAX_POSITION);
  return `${50 + (clampedPosition * BAND_WIDTH_PERCENT) / 2}%`;
}

/** Draws the tolerance band with a tick at the target and a dot at the mean. */
export function ToleranceBandGauge({ summary, color }: ToleranceBandGaugeProps): ReactElement {
  const targetX = getX(calculateBandPosition('0', summary));
  const meanX = getX(calculateBandPosition(summary.meanDeviation, summary));
  const limits = [`-${summary.toleranceMinus}`, summary.tolerancePlus];

  return (
    <LeftToRightView style={styles.gauge}>
      <Svg width="100%" height={GAUGE_HEIGHT}>
        <Rect {...TRACK_PROPS} width="100%" rx={TRACK_HEIGHT / 2} fill={COLORS.rejectMuted} />
        <Rect
          {...TRACK_PROPS}
          x={getX(-1)}
          width={`${BAND_WIDTH_PERCENT}%`}
          fill={COLORS.divider}
        />
        <Line
          x1={targetX}
          x2={targetX}
          y1={2}
          y2={GAUGE_HEIGHT - 2}
          stroke={COLORS.switchTrack}
          strokeWidth={2}
        />
        <Circle
          cx={meanX}
          cy={GAUGE_HEIGHT / 2}
          r={8}
          fill={color}
          stroke={COLORS.surface}
          strokeWidth={2}
        />
      </Svg>
      {limits.map((limit) => (
        <AppText
          key={limit}
          size="caption"
          kind="figure"
          color={COLORS.textSecondary}
          isCentered
          style={styles.limit}
        >
          {formatDeviation(limit, summary.unit)}
        </AppText>
      ))}
    </LeftToRightView>
  );
}

const styles = StyleSheet.create({
  gauge: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  limit: { width: `${100 - BAND_WIDTH_PERCENT}%` },
});
