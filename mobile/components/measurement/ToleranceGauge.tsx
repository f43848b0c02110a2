import type { ToleranceBand } from '@topstitch/domain';
import type { ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import { COLORS } from '@/constants/theme';

const HEIGHT = 20;
/** The larger tolerance spans this percentage of the width, from the target at the centre. */
const TOLERANCE_PERCENT = 22;
const EDGE_PERCENT = 3;

interface ToleranceGaugeProps {
  band: ToleranceBand;
  reading?: { deviation: number; isWithinTolerance: boolean };
}

/** Draws the tolerance band on a scale that runs left-to-right, like a tape, in every language. */
export function ToleranceGauge({ band, reading }: ToleranceGaugeProps): ReactElement {
  const toleranceMinus = Number(band.toleranceMinus);
  const tolerancePlus = Number(band.tolerancePlus);
  const scale = TOLERANCE_PERCENT / (Math.max(toleranceMinus, tolerancePlus) || 1);
  const getPosition = (deviation: number): string =>
    `${Math.min(Math.max(50 + deviation * scale, EDGE_PERCENT), 100 - EDGE_PERCENT)}%`;
  const track = { y1: HEIGHT / 2, y2: HEIGHT / 2, strokeWidth: 6, strokeLinecap: 'round' } as const;

  return (
    <Svg width="100%" height={HEIGHT}>
      <Line x1="1%" x2="99%" stroke={COLORS.rejectMuted} {...track} />
      <Line
        x1={getPosition(-toleranceMinus)}
        x2={getPosition(tolerancePlus)}
        stroke={COLORS.pass}
        {...track}
      />
      <Circle cx="50%" cy={HEIGHT / 2} r={1.5} fill={COLORS.surface} />
      {reading && (
        <Circle
          cx={getPosition(reading.deviation)}
          cy={HEIGHT / 2}
          r={7}
          fill={reading.isWithinTolerance ? COLORS.navy : COLORS.reject}
          stroke={COLORS.surface}
          strokeWidth={2.5}
        />
      )}
    </Svg>
  );
}
