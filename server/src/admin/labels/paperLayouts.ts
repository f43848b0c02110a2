const POINTS_PER_MILLIMETER = 72 / 25.4;

/** Lengths are in points. */
export interface PaperLayout {
  pageWidth: number;
  pageHeight: number;
  columnCount: number;
  rowCount: number;
  labelMargin: number;
}

export const PAPER_LAYOUTS = {
  /** A sheet of 24 labels of 70 x 37 mm. The margin clears an office printer's unprintable edge. */
  a4: {
    pageWidth: 210 * POINTS_PER_MILLIMETER,
    pageHeight: 297 * POINTS_PER_MILLIMETER,
    columnCount: 3,
    rowCount: 8,
    labelMargin: 4.5 * POINTS_PER_MILLIMETER,
  },
  roll: {
    pageWidth: 50 * POINTS_PER_MILLIMETER,
    pageHeight: 30 * POINTS_PER_MILLIMETER,
    columnCount: 1,
    rowCount: 1,
    labelMargin: 1.5 * POINTS_PER_MILLIMETER,
  },
} satisfies Record<string, PaperLayout>;

export type PaperName = keyof typeof PAPER_LAYOUTS;
