import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS } from '@/constants/theme';

interface TargetLineProps {
  width: number;
  height: number;
  /** The line's level in each of the equal columns, as a fraction of `height`. 0 leaves a gap. */
  levels: number[];
  style?: ViewStyle;
}

/** The dashed step line of the hourly targets. */
export function TargetLine({ width, height, levels, style }: TargetLineProps): ReactElement {
  const columnWidth = width / levels.length;
  const segments = levels.map((level, index) => {
    if (level === 0) return '';
    const command = levels[index - 1] ? 'L' : 'M';
    return `${command}${index * columnWidth},${height * (1 - level)}h${columnWidth}`;
  });

  return (
    <Svg width={width} height={height} style={style}>
      <Path
        d={segments.join('')}
        fill="none"
        stroke={COLORS.navy}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
    </Svg>
  );
}
