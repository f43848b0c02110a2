import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip, Icon } from '@/components/ui';
import { OUTCOME_APPEARANCES } from '@/constants/outcomes';
import { BUTTON_HEIGHT, COLORS, SPACING, TONES } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { ResultRecord } from '@/store/draft/saveThunks';
import { getRecordOutcome } from '@/utils/outcomes';

interface RecentResultRowProps {
  record: ResultRecord;
  onUndo?: (record: ResultRecord) => void;
}

/** Each save reloads the list as new objects, but a record never changes. */
function areRowPropsEqual(previous: RecentResultRowProps, next: RecentResultRowProps): boolean {
  return previous.record.id === next.record.id && previous.onUndo === next.onUndo;
}

export const RecentResultRow = memo(function RecentResultRow({
  record,
  onUndo,
}: RecentResultRowProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const { formatTime, joinDetails } = useFormatters();
  const outcome = getRecordOutcome(record);
  const { icon, tone } = OUTCOME_APPEARANCES[outcome];

  return (
    <View style={styles.row}>
      <Icon name={icon} size={24} color={TONES[tone].text} />
      <View style={styles.texts}>
        <AppText kind="code" weight="semibold" numberOfLines={1} ellipsizeMode="middle">
          {record.pieceCode}
        </AppText>
        <AppText size="caption" color={COLORS.textSecondary}>
          {joinDetails(t(`common:outcomes.${outcome}`), formatTime(record.createdAt))}
        </AppText>
      </View>
      {onUndo && (
        <Chip
          icon="arrow-undo-outline"
          label={t('undo.action')}
          accessibilityLabel={t('undo.actionFor', { code: record.pieceCode })}
          onPress={() => onUndo(record)}
        />
      )}
    </View>
  );
}, areRowPropsEqual);

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1 },
});
