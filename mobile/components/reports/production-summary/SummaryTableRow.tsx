import type { Totals } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import type { SummaryColumns } from '@/hooks/reports/production-summary/useSummaryColumns';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import { FixedCell } from './FixedColumnScrollView';

const BODY_COLORS = { backgroundColor: COLORS.surface, borderColor: COLORS.divider };
const FOOTER_COLORS = { backgroundColor: COLORS.navy, borderColor: COLORS.navyRaised };

interface SummaryTableRowProps {
  columns: SummaryColumns;
  labels: string[];
  totals: Totals;
  isFooter?: boolean;
}

export function SummaryTableRow({
  columns,
  labels,
  totals,
  isFooter,
}: SummaryTableRowProps): ReactElement {
  const { t } = useTranslation('summary');
  const { joinDetails } = useFormatters();
  const isRightToLeft = useLanguage().direction === 'rtl';
  const { isShort } = useLayout();
  const [firstLabel, ...otherLabels] = labels;
  const rowColors = isFooter ? FOOTER_COLORS : BODY_COLORS;
  const textColor = isFooter ? COLORS.textOnDark : COLORS.text;
  const cells = columns.figureColumns.map((column) => ({
    ...column,
    value: columns.formatFigure(totals, column.key),
  }));
  const cellTexts = cells.map(({ heading, value }) => t('cell', { name: heading, value }));

  return (
    <View
      accessible
      role="row"
      aria-label={joinDetails(...labels, ...cellTexts)}
      style={[styles.row, isShort && styles.shortRow, rowColors]}
    >
      <FixedCell
        role="rowheader"
        style={[styles.labelCell, rowColors, { width: columns.labelColumn.width }]}
      >
        <AppText size="label" weight="semibold" color={textColor}>
          {firstLabel}
        </AppText>
        {otherLabels.length > 0 && (
          <AppText size="caption" color={COLORS.textSecondary}>
            {joinDetails(...otherLabels)}
          </AppText>
        )}
      </FixedCell>
      {cells.map(({ key, value }) => (
        <View
          key={key}
          role="cell"
          style={[
            styles.figureCell,
            isRightToLeft && styles.startAlignedCell,
            { width: columns.figureWidth },
          ]}
        >
          <AppText
            kind="figure"
            size="label"
            weight={isFooter || key === 'dhuPercent' ? 'bold' : 'regular'}
            color={textColor}
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', borderBottomWidth: 1 },
  shortRow: { minHeight: 40 },
  labelCell: {
    justifyContent: 'center',
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderEndWidth: 1,
  },
  figureCell: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingEnd: SPACING.sm,
  },
  // Digits run left-to-right in every language, so numbers line up on their right.
  startAlignedCell: { alignItems: 'flex-start', paddingStart: SPACING.md, paddingEnd: 0 },
});
