import type { ErrorCode } from '@topstitch/domain';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Button, Card, CodeHeading } from '@/components/ui';
import { OUTCOME_APPEARANCES } from '@/constants/outcomes';
import { COLORS, SPACING } from '@/constants/theme';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useFormatters } from '@/hooks/useFormatters';
import type { UnsyncedRecord } from '@/services/database/recordQueries';
import { getRecordOutcome } from '@/utils/outcomes';

const ERROR_KEYS: Record<string, ParseKeys<'errors'>> = {
  piece_not_found: 'pieceNotFound',
  bundle_finished: 'bundleFinished',
  defects_required: 'defectsRequired',
  photo_required: 'photoRequired',
  photo_not_found: 'photoNotFound',
  reference_not_found: 'referenceNotFound',
  record_not_found: 'recordNotFound',
  supervisor_required: 'supervisorRequired',
  inspector_not_allowed: 'inspectorNotAllowed',
  forbidden: 'forbidden',
  record_conflict: 'recordConflict',
  result_conflict: 'resultConflict',
  payload_too_large: 'payloadTooLarge',
} satisfies Partial<Record<ErrorCode, ParseKeys<'errors'>>>;

interface UnsyncedRecordCardProps extends UnsyncedRecord {
  onDelete?: () => void;
}

export function UnsyncedRecordCard({
  record,
  lineId,
  errorCode,
  pendingPhotoCount,
  onDelete,
}: UnsyncedRecordCardProps): ReactElement {
  const { t } = useTranslation(['sync', 'errors', 'common']);
  const { formatTime, joinDetails } = useFormatters();
  const { inspectors, lines } = useCatalogIndex();
  const outcome = record.recordType === 'void' ? null : getRecordOutcome(record);

  return (
    <Card style={styles.card}>
      <CodeHeading code={record.pieceCode}>
        {outcome ? (
          <Badge
            label={t(`common:outcomes.${outcome}`)}
            icon={OUTCOME_APPEARANCES[outcome].icon}
            tone={OUTCOME_APPEARANCES[outcome].tone}
          />
        ) : (
          <Badge label={t('undoneResult')} icon="arrow-undo" />
        )}
      </CodeHeading>
      <AppText size="label" color={COLORS.textSecondary}>
        {joinDetails(
          inspectors.get(record.inspectorId)?.name,
          lineId && lines.get(lineId)?.name,
          formatTime(record.createdAt),
          pendingPhotoCount > 0 && t('photosWaiting', { count: pendingPhotoCount }),
        )}
      </AppText>
      {errorCode !== null && (
        <AppText size="label" color={COLORS.reject}>
          {t(ERROR_KEYS[errorCode] ?? 'unknown', { ns: 'errors' })}
        </AppText>
      )}
      {onDelete && (
        <Button
          label={t('common:delete')}
          accessibilityLabel={t('delete.label', { code: record.pieceCode })}
          icon="trash-outline"
          variant="dangerOutline"
          isCompact
          onPress={onDelete}
          style={styles.deleteButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  deleteButton: { alignSelf: 'flex-end', marginTop: SPACING.xs },
});
