import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { COLORS } from '@/constants/theme';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 96 96"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Rect width={96} height={96} rx={22} fill={COLORS.navy} />
      <G stroke={COLORS.accent} strokeWidth={3.5}>
        <Path d="M21 20h54" strokeDasharray="6.5 7" strokeDashoffset={3.25} />
        <Path d="M21 20v42M75 20v42" strokeDasharray="7 7" strokeDashoffset={3.5} />
        <Path d="m21 62 27 17m27-17L48 79" strokeDasharray="5.2 7 7.5 7" />
      </G>
      <Path d="m35 46 9.5 9.5L62 37" stroke={COLORS.textOnDark} strokeWidth={7} />
    </Svg>
  );
}
