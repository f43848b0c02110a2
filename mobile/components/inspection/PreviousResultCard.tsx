import type { LatestInspection } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ReprintLabelButton } from '@/components/printing/ReprintLabelButton';
import { Button, Card, IconCircle, ListRow, Notice } from '@/components/ui';
import { OUTCOME_APPEARANCES } from '@/constants/outcomes';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useFormatters } from '@/hooks/useFormatters';
import { useUser } from '@/hooks/useUser';
import type { DraftSubject } from '@/store/draft/draft';
import { changeResult, closeDraft } from '@/store/draft/draftThunks';
import { buildRejectLabel } from '@/utils/buildLabelContent';
import { getInspectionOutcome } from '@/utils/outcomes';

interface PreviousResultCardProps {
  subject: DraftSubject;
  inspection: LatestInspection;
}

/** Replaces the outcome buttons for a piece that has a result, so that a rescan never counts twice. */
export function PreviousResultCard({ subject, inspection }: PreviousResultCardProps): ReactElement {
  const { t } = useTranslation(['inspection', 'common']);
  const dispatch = useAppDispatch();
  const user = useUser();
  const { inspectors } = useCatalogIndex();
  const { formatTime, joinDetails } = useFormatters();
  const outcome = getInspectionOutcome(inspection);
  const { icon, tone } = OUTCOME_APPEARANCES[outcome];
  const ticket = inspection.endedRepairTicket;
  const authorId = ticket?.closedBy ?? inspection.inspectorId;
  const needsSupervisor =
    outcome === 'rejected' && authorId !== user.id && user.role !== 'supervisor';

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconCircle icon={icon} tone={tone} size={TOUCH_TARGET_SIZE} />}
        title={t(`previousResult.${outcome}`)}
        subtitle={joinDetails(
          inspectors.get(authorId)?.name,
          formatTime(ticket?.closedAt ?? inspection.createdAt),
        )}
        trailing={
          outcome === 'rejected' && (
            <ReprintLabelButton content={buildRejectLabel(subject, inspection)} />
          )
        }
      />
      {needsSupervisor && (
        <Notice icon="lock-closed" message={t('previousResult.needsSupervisor')} />
      )}
      <View style={styles.actions}>
        {!needsSupervisor && (
          <Button
            label={t('previousResult.change')}
            variant="outline"
            onPress={() => dispatch(changeResult(ticket?.reinspectionId ?? inspection.id))}
            style={styles.action}
          />
        )}
        <Button
          label={t('previousResult.scanNext')}
          onPress={() => dispatch(closeDraft())}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
