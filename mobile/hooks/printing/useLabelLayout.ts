import { useMemo } from 'react';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useLanguage } from '@/hooks/useLanguage';
import { calculateLabelLayout, type LabelLayout } from '@/services/printing/label/labelLayout';
import { getLabelDotSize } from '@/services/printing/label/labelSizes';
import { selectPrinting } from '@/store/printing/printingSlice';

/** Returns the layout of the label for `code`, for the chosen label size and the user's script. */
export function useLabelLayout(code: string): LabelLayout {
  const { labelSizeId, language } = useAppSelector(selectPrinting);
  const { direction, typeface } = useLanguage();
  return useMemo(
    () =>
      calculateLabelLayout(code, getLabelDotSize(labelSizeId, language), {
        isRightToLeft: direction === 'rtl',
        lineHeightRatio: typeface.lineHeightRatio,
      }),
    [code, labelSizeId, language, direction, typeface],
  );
}
