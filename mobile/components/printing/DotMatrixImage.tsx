import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { COLORS } from '@/constants/theme';

interface DotMatrixImageProps {
  /** In dots. The image fills its parent. */
  width: number;
  height: number;
  isBlack: (x: number, y: number) => boolean;
}

/** Returns SVG path data with one rectangle for each horizontal run of black dots. */
function buildPathData({ width, height, isBlack }: DotMatrixImageProps): string {
  let pathData = '';
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const runStart = x;
      while (x < width && isBlack(x, y)) x++;
      if (x > runStart) pathData += `M${runStart} ${y}H${x}v1H${runStart}z`;
    }
  }
  return pathData;
}

export function DotMatrixImage(props: DotMatrixImageProps): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${props.width} ${props.height}`}>
      <Path d={buildPathData(props)} fill={COLORS.black} />
    </Svg>
  );
}
