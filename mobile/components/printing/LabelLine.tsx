import type { ReactElement } from 'react';
import { AppText } from '@/components/ui';
import type { FontWeight } from '@/constants/fonts';
import { COLORS } from '@/constants/theme';
import type { TextMetrics } from '@/services/printing/label/labelLayout';

interface LabelLineProps {
  children: string;
  metrics: TextMetrics;
  pointsPerDot: number;
  weight?: FontWeight;
  kind?: 'code' | 'figure';
  isInverted?: boolean;
  /** Keeps its full width when its row is too narrow. */
  isShrinkDisabled?: boolean;
}

/** One line of label text. Its size is in dots, whatever the system's text size. */
export function LabelLine({
  children,
  metrics,
  pointsPerDot,
  weight = 'semibold',
  kind,
  isInverted,
  isShrinkDisabled,
}: LabelLineProps): ReactElement {
  return (
    <AppText
      weight={weight}
      kind={kind}
      color={isInverted ? COLORS.surface : COLORS.black}
      allowFontScaling={false}
      numberOfLines={1}
      ellipsizeMode={kind === 'code' ? 'middle' : 'tail'}
      style={{
        flexShrink: isShrinkDisabled ? 0 : 1,
        marginVertical: 0,
        fontSize: metrics.fontSize * pointsPerDot,
        lineHeight: metrics.lineHeight * pointsPerDot,
      }}
    >
      {children}
    </AppText>
  );
}
