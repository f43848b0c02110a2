import { useCalendars, Weekday } from 'expo-localization';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '@/components/ui';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import {
  buildCalendarWeeks,
  getMonthOfDate,
  isDateSelectable,
  type RangeSelection,
} from '@/services/reports/calendarMonth';

const DAY_DIAMETER = 40;

interface MonthGridProps {
  month: string;
  today: string;
  selection: RangeSelection;
  onDatePress: (date: string) => void;
}

export function MonthGrid({ month, today, selection, onDatePress }: MonthGridProps): ReactElement {
  const { formatDate } = useFormatters();
  const [calendar] = useCalendars();
  const weeks = buildCalendarWeeks(
    month,
    (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  );
  const { startDate } = selection;
  const endDate = selection.endDate ?? startDate;

  function renderDay(date: string): ReactElement {
    if (getMonthOfDate(date) !== month) return <View key={date} style={styles.cell} />;
    const isInRange = date >= startDate && date <= endDate;
    const isEndpoint = date === startDate || date === endDate;
    const isSelectable = isDateSelectable(selection, date, today);
    const textColor = isSelectable ? COLORS.text : COLORS.switchTrack;

    return (
      <Touchable
        key={date}
        aria-label={formatDate(date, { day: 'numeric', month: 'long', year: 'numeric' })}
        accessibilityState={{ selected: isInRange }}
        disabled={!isSelectable}
        onPress={() => onDatePress(date)}
        style={styles.cell}
      >
        {isInRange && (
          <View style={styles.band}>
            <View style={[styles.bandHalf, date !== startDate && styles.filledBandHalf]} />
            <View style={[styles.bandHalf, date !== endDate && styles.filledBandHalf]} />
          </View>
        )}
        <View style={[styles.day, date === today && styles.today, isEndpoint && styles.endpoint]}>
          <AppText
            kind="figure"
            weight={isInRange ? 'semibold' : 'regular'}
            color={isEndpoint ? COLORS.textOnDark : textColor}
          >
            {Number(date.slice(-2))}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <AppText
            key={date}
            size="caption"
            weight="semibold"
            color={COLORS.textSecondary}
            isCentered
            style={styles.weekday}
          >
            {formatDate(date, { weekday: 'narrow' })}
          </AppText>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: SPACING.xs },
  cell: { flex: 1, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  band: { position: 'absolute', width: '100%', height: DAY_DIAMETER, flexDirection: 'row' },
  bandHalf: { flex: 1 },
  filledBandHalf: { backgroundColor: COLORS.accentTint },
  day: {
    width: DAY_DIAMETER,
    height: DAY_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: { borderWidth: 2, borderColor: COLORS.accent },
  endpoint: { backgroundColor: COLORS.navy },
});
