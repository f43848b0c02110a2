import type { ProductionSummary, SummaryDimension, SummaryRow } from '@topstitch/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useSummaryColumns } from '@/hooks/reports/production-summary/useSummaryColumns';
import { useReportPullToRefresh } from '@/hooks/reports/useReportPullToRefresh';
import { useFormatters } from '@/hooks/useFormatters';
import {
  getDefaultSort,
  getNextSort,
  sortSummaryRows,
} from '@/services/reports/production-summary/sortSummaryRows';
import { FixedColumnScrollView } from './FixedColumnScrollView';
import { SummaryHeaderRow } from './SummaryHeaderRow';
import { SummaryTableRow } from './SummaryTableRow';

interface SummaryTableProps {
  summary: ProductionSummary;
  groupBy: SummaryDimension[];
}

function getRowKey({ date, floorId, lineId, shiftId, styleId, operation }: SummaryRow): string {
  return [date, floorId, lineId, shiftId, styleId, operation].join();
}

/** The header, the totals row and the first column stay in view while the rest scrolls. */
export function SummaryTable({ summary, groupBy }: SummaryTableProps): ReactElement {
  const { t } = useTranslation('summary');
  const { joinDetails } = useFormatters();
  const refreshProps = useReportPullToRefresh();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [sort, setSort] = useState(() => getDefaultSort(groupBy));
  const rows = useMemo(() => sortSummaryRows(summary.rows, sort), [summary.rows, sort]);
  const columns = useSummaryColumns(summary, groupBy, width);

  return (
    <View style={styles.container}>
      <Card
        role="table"
        style={styles.table}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <FixedColumnScrollView
          width={width}
          columnWidth={columns.figureWidth}
          hiddenColumnCount={columns.hiddenColumnCount}
        >
          <SummaryHeaderRow
            columns={columns}
            sort={sort}
            onSort={(columnKey) => setSort(getNextSort(sort, columnKey))}
          />
          <FlatList
            key={`${sort.columnKey}/${sort.direction}`}
            data={rows}
            keyExtractor={getRowKey}
            renderItem={({ item }) => (
              <SummaryTableRow
                columns={columns}
                labels={columns.formatLabels(item)}
                totals={item}
              />
            )}
            initialNumToRender={14}
            windowSize={5}
            {...refreshProps}
          />
          <SummaryTableRow
            isFooter
            columns={columns}
            labels={[t('total')]}
            totals={summary.totals}
          />
        </FixedColumnScrollView>
      </Card>
      <AppText size="caption" color={COLORS.textSecondary} isCentered>
        {joinDetails(
          t('rowCount', { count: rows.length }),
          columns.hiddenColumnCount > 0 && t('swipeHint'),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: SPACING.xs },
  table: { flexShrink: 1, padding: 0, overflow: 'hidden' },
});
