import type { LatestInspection } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ReprintLabelButton } from '@/components/printing/ReprintLabelButton';
import { Button, Card, IconCircle, ListRow, Notice } from '@/components/ui';
import { OUTCOME_APPEARANCES } from '@/constants/outcomes';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useFormatters } from '@/hooks/useFormatters';
import { useUser } from '@/hooks/useUser';
import { selectDraft } from '@/store/draft/draftSlice';
import { changeResult, closeDraft } from '@/store/draft/draftThunks';
import { getInspectionOutcome } from '@/utils/outcomes';

/** Replaces the outcome buttons for a piece that has a result, so that a rescan never counts twice. */
export function PreviousResultCard({ inspection }: { inspection: LatestInspection }): ReactElement {
  const { t } = useTranslation(['inspection', 'common']);
  const dispatch = useAppDispatch();
  const user = useUser();
  const draft = useAppSelector(selectDraft);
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
        trailing={outcome === 'rejected' && draft && <ReprintLabelButton subject={draft} />}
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
