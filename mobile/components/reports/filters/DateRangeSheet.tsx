import { MAX_REPORT_DAYS } from '@topstitch/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, BottomSheet, Button, IconButton } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useCurrentProductionDate } from '@/hooks/reports/useCurrentProductionDate';
import { usePeriodFormatters } from '@/hooks/reports/usePeriodFormatters';
import { useFormatters } from '@/hooks/useFormatters';
import {
  addMonthsToMonth,
  getMonthOfDate,
  selectRangeDate,
  type RangeSelection,
} from '@/services/reports/calendarMonth';
import { resolvePeriod } from '@/services/reports/reportSelection';
import { MonthGrid } from './MonthGrid';
import type { PeriodPickerProps } from './PeriodSheet';

export function DateRangeSheet({ period, onSelect, onClose }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormatters();
  const { formatRange } = usePeriodFormatters();
  const today = useCurrentProductionDate();
  const initialRange = resolvePeriod(period, today);
  const [selection, setSelection] = useState<RangeSelection>(initialRange);
  const [month, setMonth] = useState(getMonthOfDate(initialRange.endDate));
  const range = {
    startDate: selection.startDate,
    endDate: selection.endDate ?? selection.startDate,
  };

  function applyRange(): void {
    onClose();
    onSelect(range);
  }

  return (
    <BottomSheet
      title={t('period.custom')}
      subtitle={
        selection.endDate
          ? t('calendar.startHint')
          : t('calendar.endHint', { maxDays: MAX_REPORT_DAYS })
      }
      onClose={onClose}
      footer={
        <Button label={t('calendar.apply', { dates: formatRange(range) })} onPress={applyRange} />
      }
    >
      <View style={styles.calendar}>
        <View style={styles.monthBar}>
          <IconButton
            icon="chevron-back"
            label={t('calendar.previousMonth')}
            onPress={() => setMonth(addMonthsToMonth(month, -1))}
          />
          <AppText
            role="heading"
            aria-live="polite"
            weight="semibold"
            isCentered
            style={styles.monthName}
          >
            {formatDate(`${month}-01`, { month: 'long', year: 'numeric' })}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label={t('calendar.nextMonth')}
            isDisabled={month >= getMonthOfDate(today)}
            onPress={() => setMonth(addMonthsToMonth(month, 1))}
          />
        </View>
        <MonthGrid
          month={month}
          today={today}
          selection={selection}
          onDatePress={(date) => setSelection(selectRangeDate(selection, date))}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -SPACING.sm },
  monthBar: { flexDirection: 'row', alignItems: 'center' },
  monthName: { flex: 1 },
});
