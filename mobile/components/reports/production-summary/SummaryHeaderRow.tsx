import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/ui';
import { COLORS, FONT_SIZES, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import type { SummaryColumns } from '@/hooks/reports/production-summary/useSummaryColumns';
import { useLanguage } from '@/hooks/useLanguage';
import type {
  SummaryColumnKey,
  SummarySort,
} from '@/services/reports/production-summary/sortSummaryRows';
import { FixedCell } from './FixedColumnScrollView';

interface SummaryHeaderRowProps {
  columns: SummaryColumns;
  sort: SummarySort;
  onSort: (columnKey: SummaryColumnKey) => void;
}

export function SummaryHeaderRow({
  columns: { labelColumn, figureColumns, figureWidth },
  sort,
  onSort,
}: SummaryHeaderRowProps): ReactElement {
  const { t } = useTranslation('summary');
  const { direction } = useLanguage();

  function renderSortButton(columnKey: SummaryColumnKey, heading: string): ReactElement {
    const isSorted = columnKey === sort.columnKey;
    const isEndAligned = columnKey !== 'label' && direction === 'ltr';
    // A figure column may be only as wide as its heading, so its arrow can wrap.
    const separator = columnKey === 'label' ? '\u00a0' : ' ';
    return (
      <Touchable
        aria-label={t(`sort.${isSorted ? sort.direction : 'none'}`, { name: heading })}
        onPress={() => onSort(columnKey)}
        style={[styles.button, isEndAligned ? styles.endAlignedButton : styles.startAlignedButton]}
      >
        <AppText
          size="caption"
          weight="semibold"
          color={isSorted ? COLORS.text : COLORS.textSecondary}
          style={[styles.heading, isEndAligned && styles.endAlignedHeading]}
        >
          {isSorted ? heading + separator : heading}
          {isSorted && (
            <Icon
              name={sort.direction === 'ascending' ? 'arrow-up' : 'arrow-down'}
              size={FONT_SIZES.caption}
              color={COLORS.accentText}
            />
          )}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="row" style={styles.row}>
      <FixedCell role="columnheader" style={[styles.labelCell, { width: labelColumn.width }]}>
        {renderSortButton('label', labelColumn.heading)}
      </FixedCell>
      {figureColumns.map(({ key, heading }) => (
        <View key={key} role="columnheader" style={{ width: figureWidth }}>
          {renderSortButton(key, heading)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: COLORS.border },
  labelCell: {
    borderEndWidth: 1,
    borderColor: COLORS.divider,
    backgroundColor: COLORS.surface,
  },
  button: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  startAlignedButton: { paddingStart: SPACING.md },
  endAlignedButton: { justifyContent: 'flex-end', paddingEnd: SPACING.sm },
  heading: { flexShrink: 1 },
  endAlignedHeading: { textAlign: 'right' },
});
