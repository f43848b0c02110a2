import type { ReactElement } from 'react';
import { Circle, G, Text } from 'react-native-svg';
import { TYPEFACES } from '@/constants/fonts';
import { COLORS } from '@/constants/theme';
import type { Point } from '@/utils/garmentGeometry';

const HIGH_INTENSITY_THRESHOLD = 0.5;

interface MarkerPinProps {
  center: Point;
  count: number;
  /** On a heat map, `count` as a share of the largest count. */
  intensity?: number;
  testID: string;
}

/** An SVG marker: a dot while it has no defect, otherwise a pin with its count. */
export function MarkerPin({ center, count, intensity, testID }: MarkerPinProps): ReactElement {
  const position = { cx: center.x, cy: center.y };
  if (count === 0) {
    return (
      <G testID={testID}>
        <Circle {...position} r={14} fill={COLORS.accent} fillOpacity={0.22} />
        <Circle
          {...position}
          r={6}
          fill={COLORS.accent}
          stroke={COLORS.surface}
          strokeWidth={1.5}
        />
      </G>
    );
  }

  const digitCount = String(count).length;
  const isHighIntensity = intensity === undefined || intensity >= HIGH_INTENSITY_THRESHOLD;
  const fontSize = intensity === undefined && digitCount < 3 ? 15 : 12;
  const radius = Math.max(intensity === undefined ? 15 : 11 + 8 * intensity, 4 + 4 * digitCount);
  const fill = isHighIntensity ? COLORS.reject : COLORS.accentMuted;

  return (
    <G testID={testID}>
      <Circle {...position} r={radius * 1.45} fill={fill} fillOpacity={0.2} />
      <Circle {...position} r={radius} fill={fill} stroke={COLORS.surface} strokeWidth={1.5} />
      <Text
        x={center.x}
        y={center.y + fontSize * 0.36}
        textAnchor="middle"
        fontFamily={TYPEFACES.latin.bold}
        fontSize={fontSize}
        fill={isHighIntensity ? COLORS.textOnDark : COLORS.text}
      >
        {count}
      </Text>
    </G>
  );
}
