import type { DotSize, PrinterLanguage } from '../types';

/** 203 dpi, the resolution of nearly all portable thermal printers. */
export const DOTS_PER_MM = 8;

export const LABEL_SIZE_IDS = ['40x30', '50x30', '60x40', '70x50'] as const;
export type LabelSizeId = (typeof LABEL_SIZE_IDS)[number];

export const LABEL_SIZES: Record<LabelSizeId, { widthMm: number; heightMm: number }> = {
  '40x30': { widthMm: 40, heightMm: 30 },
  '50x30': { widthMm: 50, heightMm: 30 },
  '60x40': { widthMm: 60, heightMm: 40 },
  '70x50': { widthMm: 70, heightMm: 50 },
};

const NARROW_RECEIPT_PAPER_MM = 58;
const NARROW_RECEIPT_HEAD_DOTS = 384;

export function getLabelDotSize(sizeId: LabelSizeId, language: PrinterLanguage): DotSize {
  const { widthMm, heightMm } = LABEL_SIZES[sizeId];
  const isNarrowReceipt = language === 'escpos' && widthMm <= NARROW_RECEIPT_PAPER_MM;
  const maxWidth = isNarrowReceipt ? NARROW_RECEIPT_HEAD_DOTS : Infinity;
  return { width: Math.min(widthMm * DOTS_PER_MM, maxWidth), height: heightMm * DOTS_PER_MM };
}
