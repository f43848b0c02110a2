import { getShiftOccurrence, type Dashboard } from '@topstitch/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, OptionSheet, showToast } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormatters } from '@/hooks/useFormatters';
import { selectUtcOffsetMinutes } from '@/store/catalog/catalogSlice';
import { selectUserLines } from '@/store/settings/settingsSelectors';
import { TargetSheet } from './TargetSheet';

interface TargetControlProps {
  dashboard: Dashboard;
  shiftId: string | null;
  onSaved: () => void;
}

/** Opens the target sheet. With several lines on the dashboard, it asks for the line first. */
export function TargetControl({
  dashboard,
  shiftId,
  onSaved,
}: TargetControlProps): ReactElement | null {
  const { t } = useTranslation(['dashboard', 'common']);
  const { joinDetails } = useFormatters();
  const shift = useCatalogIndex().shifts.get(shiftId ?? '');
  const currentTimeMs = useCurrentTimeMs();
  const utcOffsetMinutes = useAppSelector(selectUtcOffsetMinutes);
  const userLines = useAppSelector(selectUserLines);
  const [isChoosingLine, setIsChoosingLine] = useState(false);
  const [editedLineId, setEditedLineId] = useState<string>();
  if (!shift) return null;

  const { lineTotals, targetCount } = dashboard;
  // `lineTotals` is ranked by DHU, so its order can change during a tap.
  const lines = userLines.flatMap(({ id }) => lineTotals.filter(({ lineId }) => lineId === id));
  const editedLine = lines.find((line) => line.lineId === editedLineId);
  // Cached figures can be from an earlier day, so their date is not used.
  const { productionDate } = getShiftOccurrence(shift, currentTimeMs, utcOffsetMinutes);

  return (
    <>
      <Chip
        variant="onDark"
        icon={targetCount === null ? 'add' : 'create-outline'}
        label={t(targetCount === null ? 'target.set' : 'target.edit')}
        accessibilityLabel={targetCount === null ? undefined : t('target.editLabel')}
        onPress={() =>
          lines.length > 1 ? setIsChoosingLine(true) : setEditedLineId(lines[0]?.lineId)
        }
      />
      {isChoosingLine && (
        <OptionSheet
          title={t('target.chooseLine')}
          options={lines.map((line) => ({
            value: line.lineId,
            label: line.lineName,
            detail: line.targetCount
              ? t('common:pieceCount', { count: line.targetCount })
              : t('pace.none'),
          }))}
          value={editedLineId}
          onSelect={setEditedLineId}
          onClose={() => setIsChoosingLine(false)}
        />
      )}
      {editedLine && (
        <TargetSheet
          subtitle={joinDetails(editedLine.lineName, shift.name)}
          target={{
            lineId: editedLine.lineId,
            shiftId: shift.id,
            date: productionDate,
            pieces: editedLine.targetCount ?? 0,
          }}
          onSaved={({ pieces }) => {
            setEditedLineId(undefined);
            showToast({ tone: 'pass', title: t(pieces > 0 ? 'target.saved' : 'target.removed') });
            onSaved();
          }}
          onClose={() => setEditedLineId(undefined)}
        />
      )}
    </>
  );
}
