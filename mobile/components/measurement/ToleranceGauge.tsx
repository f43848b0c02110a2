import {
  clampValue,
  formatDeviation,
  type MeasurementUnit,
  type ToleranceBand,
} from '@topstitch/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { AppText, LeftToRightView } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { calculateBandPosition } from '@/services/reports/measurementDrift';

const GAUGE_HEIGHT = 20;
const TRACK_HEIGHT = 6;
/** The band covers the middle of the track, so a value outside it can be drawn. */
const BAND_WIDTH_PERCENT = 50;
const MAX_BAND_POSITION = 1.86;
const TRACK_PROPS = {
  y: (GAUGE_HEIGHT - TRACK_HEIGHT) / 2,
  height: TRACK_HEIGHT,
  rx: TRACK_HEIGHT / 2,
};

interface ToleranceGaugeProps {
  band: Pick<ToleranceBand, 'toleranceMinus' | 'tolerancePlus'>;
  deviation: string | undefined;
  markerColor: string;
  /** When set, both limits are labelled in this unit. */
  limitUnit?: MeasurementUnit;
}

function getX(bandPosition: number): string {
  const clampedPosition = clampValue(bandPosition, -MAX_BAND_POSITION, MAX_BAND_POSITION);
  return `${50 + (clampedPosition * BAND_WIDTH_PERCENT) / 2}%`;
}

/** Draws the band, the target and `deviation` on a scale that is left-to-right in every language. */
export function ToleranceGauge({
  band,
  deviation,
  markerColor,
  limitUnit,
}: ToleranceGaugeProps): ReactElement {
  const limits = [`-${band.toleranceMinus}`, band.tolerancePlus];

  return (
    <LeftToRightView style={styles.gauge}>
      <Svg width="100%" height={GAUGE_HEIGHT}>
        <Rect {...TRACK_PROPS} width="100%" fill={COLORS.rejectMuted} />
        <Rect {...TRACK_PROPS} x={getX(-1)} width={`${BAND_WIDTH_PERCENT}%`} fill={COLORS.pass} />
        <Circle
          cx={getX(calculateBandPosition('0', band))}
          cy={GAUGE_HEIGHT / 2}
          r={2}
          fill={COLORS.surface}
        />
        {deviation !== undefined && (
          <Circle
            cx={getX(calculateBandPosition(deviation, band))}
            cy={GAUGE_HEIGHT / 2}
            r={7.5}
            fill={markerColor}
            stroke={COLORS.surface}
            strokeWidth={2.5}
          />
        )}
      </Svg>
      {limitUnit &&
        limits.map((limit) => (
          <AppText
            key={limit}
            size="caption"
            kind="figure"
            color={COLORS.textSecondary}
            isCentered
            style={styles.limit}
          >
            {formatDeviation(limit, limitUnit)}
          </AppText>
        ))}
    </LeftToRightView>
  );
}

const styles = StyleSheet.create({
  gauge: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  // Just under half, so that rounding cannot wrap the second label.
  limit: { width: `${99.9 - BAND_WIDTH_PERCENT}%` },
});
