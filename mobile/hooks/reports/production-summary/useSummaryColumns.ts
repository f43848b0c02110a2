import {
  SUMMARY_LABEL_FIELDS,
  type ProductionSummary,
  type SummaryDimension,
  type SummaryRow,
  type Totals,
} from '@topstitch/domain';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/fonts';
import { FONT_SIZES, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

/** DHU is second, so that the narrowest screen shows it without scrolling. */
const FIGURE_KEYS: (keyof Totals)[] = [
  'inspectedCount',
  'dhuPercent',
  'passedCount',
  'defectiveCount',
  'rejectedCount',
  'defectCount',
  'rightFirstTimePercent',
  'repairedCount',
  'rejectedAfterRepairCount',
];
/** The mean width of a character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
/** `100.0%`, or a short heading with its sort arrow. */
const MIN_CHARACTER_COUNT = 6;
const MAX_SINGLE_LINE_HEADING_LENGTH = 10;
const MAX_LABEL_WIDTH_RATIO = 0.45;

export interface SummaryColumns {
  labelColumn: { heading: string; width: number };
  figureColumns: { key: keyof Totals; heading: string; width: number }[];
  totalWidth: number;
  /** Returns the row's name for each dimension. */
  formatLabels: (row: SummaryRow) => string[];
  formatFigure: (totals: Totals, key: keyof Totals) => string;
}

function countHeadingCharacters(heading: string): number {
  if (heading.length <= MAX_SINGLE_LINE_HEADING_LENGTH) return heading.length;
  return Math.max(
    Math.ceil(heading.length / 2) + 1,
    ...heading.split(' ').map((word) => word.length),
  );
}

function countLabelCharacters(rows: SummaryRow[], groupBy: SummaryDimension[]): number {
  const [firstLength = 0, ...otherLengths] = groupBy.map((dimension) =>
    rows.reduce(
      (maxLength, row) => Math.max(maxLength, row[SUMMARY_LABEL_FIELDS[dimension]]?.length ?? 0),
      0,
    ),
  );
  return Math.max(
    firstLength,
    otherLengths.reduce((sum, length) => sum + length + 1, 0),
  );
}

/** Widths are estimated from character counts, because a virtualized list measures few rows. */
export function useSummaryColumns(
  { rows, totals }: ProductionSummary,
  groupBy: SummaryDimension[],
  tableWidth: number,
): SummaryColumns {
  const { t } = useTranslation(['summary', 'common']);
  const { formatCount, formatDate, formatPercent, joinDetails } = useFormatters();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  function estimateWidth(heading: string, cellCharacterCount: number): number {
    const headingWidth = countHeadingCharacters(heading) * FONT_SIZES.caption;
    const cellWidth = Math.max(cellCharacterCount, MIN_CHARACTER_COUNT) * FONT_SIZES.label;
    return (
      Math.ceil(Math.max(headingWidth, cellWidth) * CHARACTER_WIDTH_RATIO * fontScale) + SPACING.xl
    );
  }

  const formatFigure: SummaryColumns['formatFigure'] = (row, key) =>
    key === 'dhuPercent' || key === 'rightFirstTimePercent'
      ? formatPercent(row[key])
      : formatCount(row[key]);
  const figureColumns = FIGURE_KEYS.map((key) => {
    const heading = t(`columns.${key}`);
    return { key, heading, width: estimateWidth(heading, formatFigure(totals, key).length) };
  });
  const labelHeading = joinDetails(...groupBy.map((dimension) => t(`common:fields.${dimension}`)));
  const labelWidth = Math.min(
    estimateWidth(labelHeading, countLabelCharacters(rows, groupBy)),
    tableWidth * MAX_LABEL_WIDTH_RATIO,
  );

  return {
    labelColumn: { heading: labelHeading, width: labelWidth },
    figureColumns,
    totalWidth: figureColumns.reduce((sum, column) => sum + column.width, labelWidth),
    formatFigure,
    formatLabels: (row) =>
      groupBy.map((dimension) => {
        const label = row[SUMMARY_LABEL_FIELDS[dimension]] ?? '';
        return dimension === 'date' ? formatDate(label) : label;
      }),
  };
}
