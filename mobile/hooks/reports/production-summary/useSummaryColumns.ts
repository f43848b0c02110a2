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
import { fitSummaryColumns } from '@/services/reports/production-summary/fitSummaryColumns';

/** DHU is second, so that the narrowest screen shows it without scrolling. */
const FIGURE_KEYS: (keyof Totals)[] = [
  'inspectedCount',
  'dhuPercent',
  'defectiveCount',
  'rejectedCount',
  'passedCount',
  'rightFirstTimePercent',
  'defectCount',
  'repairedCount',
  'rejectedAfterRepairCount',
];
const CELL_CHARACTER_WIDTH = FONT_SIZES.label * 0.6;
const HEADING_CHARACTER_WIDTH = FONT_SIZES.caption * 0.56;
/** The length of `100.0%`. */
const MIN_CHARACTER_COUNT = 6;

export interface SummaryColumns {
  labelColumn: { heading: string; width: number };
  figureColumns: { key: keyof Totals; heading: string }[];
  figureWidth: number;
  hiddenColumnCount: number;
  /** Returns the row's name for each dimension. */
  formatLabels: (row: SummaryRow) => string[];
  formatFigure: (totals: Totals, key: keyof Totals) => string;
}

/** Leaves out combining marks and direction controls, which have no width. */
function countCharacters(text: string): number {
  return text.replace(/[\p{Mn}\p{Cf}]/gu, '').length;
}

/** A heading wraps between words, so only its longest word counts. */
function estimateTextWidth(heading: string, cellCharacterCount: number): number {
  return Math.max(
    Math.max(cellCharacterCount, MIN_CHARACTER_COUNT) * CELL_CHARACTER_WIDTH,
    ...heading.split(' ').map((word) => countCharacters(word) * HEADING_CHARACTER_WIDTH),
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

  const formatFigure: SummaryColumns['formatFigure'] = (row, key) =>
    key === 'dhuPercent' || key === 'rightFirstTimePercent'
      ? formatPercent(row[key])
      : formatCount(row[key]);
  const labelHeading = joinDetails(...groupBy.map((dimension) => t(`common:fields.${dimension}`)));
  const labelTextWidth = estimateTextWidth(
    labelHeading,
    // The total's label is one word, which cannot wrap, so it gets a spare character.
    Math.max(countLabelCharacters(rows, groupBy), countCharacters(t('total')) + 1),
  );
  const figureColumns = FIGURE_KEYS.map((key) => ({ key, heading: t(`columns.${key}`) }));
  const figureTextWidths = figureColumns.map(({ key, heading }) =>
    estimateTextWidth(heading, countCharacters(formatFigure(totals, key))),
  );
  const { labelWidth, figureWidth, hiddenColumnCount } = fitSummaryColumns({
    tableWidth,
    preferredLabelWidth: labelTextWidth * fontScale + SPACING.lg,
    minFigureWidth: Math.max(...figureTextWidths) * fontScale + SPACING.md,
    figureColumnCount: FIGURE_KEYS.length,
  });

  return {
    labelColumn: { heading: labelHeading, width: labelWidth },
    figureColumns,
    figureWidth,
    hiddenColumnCount,
    formatFigure,
    formatLabels: (row) =>
      groupBy.map((dimension) => {
        const label = row[SUMMARY_LABEL_FIELDS[dimension]] ?? '';
        return dimension === 'date' ? formatDate(label) : label;
      }),
  };
}
