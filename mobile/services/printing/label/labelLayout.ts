import { create as createQrCode, type BitMatrix } from 'qrcode';
import type { DotSize } from '../types';

/** The label that the lengths below were chosen for. Other sizes scale them. */
const REFERENCE_HEIGHT = 240;
const REFERENCE_WIDTH = 384;
const MIN_SCALE = 0.9;
const QR_CODE_SIZE = 105;
const FONT_SIZES = { title: 24, code: 28, details: 18, defect: 19, hiddenCount: 16, footer: 16 };

/** Keeps every dot of a 400-dot label within a 384-dot print head. */
const SIDE_MARGIN = 16;
const TOP_MARGIN = 10;
const BOTTOM_MARGIN = 8;
const QUIET_ZONE_MODULES = 3;
const MIN_DOTS_PER_MODULE = 2;
const LATIN_LINE_HEIGHT_RATIO = 1.25;
const CODE_CHARACTER_WIDTH_RATIO = 0.66;
const MIN_CODE_FONT_SIZE = 15;
/** Scripts that need taller lines get a smaller font, so that the rows still fit. */
const MAX_ROW_HEIGHT_RATIO = 1.9;

export interface QrCodeLayout {
  modules: BitMatrix;
  dotsPerModule: number;
  size: number;
  /** From the label's left edge, in either direction. */
  x: number;
  y: number;
}

export interface TextMetrics {
  fontSize: number;
  lineHeight: number;
}

interface LabelScript {
  isRightToLeft: boolean;
  lineHeightRatio: number;
}

/** All lengths are whole dots. */
export interface LabelLayout extends DotSize {
  margins: { side: number; top: number; bottom: number };
  qrCode: QrCodeLayout;
  /** The blank space beside and below the QR code. */
  quietZone: number;
  headerHeight: number;
  defectRowCount: number;
  text: Record<keyof typeof FONT_SIZES, TextMetrics>;
}

function calculateTextMetrics(nominalSize: number, lineHeightRatio: number): TextMetrics {
  const fontSize = Math.round(nominalSize * Math.min(1, MAX_ROW_HEIGHT_RATIO / lineHeightRatio));
  return { fontSize, lineHeight: Math.round(fontSize * lineHeightRatio) };
}

/** Shrinks a long code until it fits `maxWidth`, as far as it stays legible. */
function calculateCodeMetrics(code: string, nominalSize: number, maxWidth: number): TextMetrics {
  const fittingSize = maxWidth / (code.length * CODE_CHARACTER_WIDTH_RATIO);
  const fontSize = Math.max(MIN_CODE_FONT_SIZE, Math.min(nominalSize, fittingSize));
  return calculateTextMetrics(fontSize, LATIN_LINE_HEIGHT_RATIO);
}

function calculateQrCodeLayout(
  code: string,
  maxSize: number,
  labelWidth: number,
  isRightToLeft: boolean,
): QrCodeLayout {
  const { modules } = createQrCode(code, { errorCorrectionLevel: 'M' });
  const dotsPerModule = Math.max(MIN_DOTS_PER_MODULE, Math.floor(maxSize / modules.size));
  const size = modules.size * dotsPerModule;
  const x = isRightToLeft ? labelWidth - SIDE_MARGIN - size : SIDE_MARGIN;
  return { modules, dotsPerModule, size, x, y: TOP_MARGIN };
}

/** Lays out a header with the QR code of `code`, as many defect rows as fit, and a footer. */
export function calculateLabelLayout(
  code: string,
  { width, height }: DotSize,
  { isRightToLeft, lineHeightRatio }: LabelScript,
): LabelLayout {
  const scale = Math.max(MIN_SCALE, Math.min(width / REFERENCE_WIDTH, height / REFERENCE_HEIGHT));
  const qrCode = calculateQrCodeLayout(code, QR_CODE_SIZE * scale, width, isRightToLeft);
  const quietZone = QUIET_ZONE_MODULES * qrCode.dotsPerModule;
  const headerTextWidth = width - 2 * SIDE_MARGIN - qrCode.size - quietZone;
  const text = {
    title: calculateTextMetrics(FONT_SIZES.title * scale, lineHeightRatio),
    code: calculateCodeMetrics(code, FONT_SIZES.code * scale, headerTextWidth),
    details: calculateTextMetrics(FONT_SIZES.details * scale, lineHeightRatio),
    defect: calculateTextMetrics(FONT_SIZES.defect * scale, lineHeightRatio),
    hiddenCount: calculateTextMetrics(FONT_SIZES.hiddenCount * scale, LATIN_LINE_HEIGHT_RATIO),
    footer: calculateTextMetrics(FONT_SIZES.footer * scale, lineHeightRatio),
  };
  const headerTextHeight = text.title.lineHeight + text.code.lineHeight + text.details.lineHeight;
  const headerHeight = Math.max(qrCode.size + quietZone, headerTextHeight);
  const freeHeight = height - TOP_MARGIN - headerHeight - text.footer.lineHeight - BOTTOM_MARGIN;

  return {
    width,
    height,
    margins: { side: SIDE_MARGIN, top: TOP_MARGIN, bottom: BOTTOM_MARGIN },
    qrCode,
    quietZone,
    headerHeight,
    defectRowCount: Math.max(0, Math.floor(freeHeight / text.defect.lineHeight)),
    text,
  };
}
