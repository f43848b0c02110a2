import { clampValue } from '@topstitch/domain';

const MIN_LABEL_WIDTH_RATIO = 0.3;
const MAX_LABEL_WIDTH_RATIO = 0.45;
/** Inspected and DHU. */
const MIN_FIGURE_COLUMN_COUNT = 2;

interface ColumnRequirements {
  tableWidth: number;
  /** The width at which no label wraps. */
  preferredLabelWidth: number;
  minFigureWidth: number;
  figureColumnCount: number;
}

interface ColumnWidths {
  labelWidth: number;
  figureWidth: number;
  hiddenColumnCount: number;
}

/** A whole number of figure columns fills the table, so that its edge never cuts a number. */
export function fitSummaryColumns({
  tableWidth,
  preferredLabelWidth,
  minFigureWidth,
  figureColumnCount,
}: ColumnRequirements): ColumnWidths {
  const maxLabelWidth = clampValue(
    tableWidth - MIN_FIGURE_COLUMN_COUNT * minFigureWidth,
    tableWidth * MIN_LABEL_WIDTH_RATIO,
    tableWidth * MAX_LABEL_WIDTH_RATIO,
  );
  const labelWidth = Math.floor(Math.min(preferredLabelWidth, maxLabelWidth));
  const figuresWidth = tableWidth - labelWidth;
  const visibleCount = clampValue(Math.floor(figuresWidth / minFigureWidth), 1, figureColumnCount);
  return {
    labelWidth,
    figureWidth: figuresWidth / visibleCount,
    hiddenColumnCount: figureColumnCount - visibleCount,
  };
}
