import { DAY_MS, getShiftOccurrence, type Shift } from '@topstitch/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip, HeroCard, Icon, Notice, Touchable } from '@/components/ui';
import { COLORS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormatters } from '@/hooks/useFormatters';
import { useShiftTally } from '@/hooks/useShiftTally';
import { useWorkContext } from '@/hooks/useWorkContext';
import { selectUtcOffsetMinutes } from '@/store/catalog/catalogSlice';
import { HeroFigures } from './HeroFigures';
import { WorkContextSheet } from './WorkContextSheet';

function ShiftTally({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation('home');
  const { startMs, endMs } = getShiftOccurrence(
    shift,
    useCurrentTimeMs(),
    useAppSelector(selectUtcOffsetMinutes),
  );
  // Records belong to the nearest occurrence, so an early start counts too.
  const { data } = useShiftTally({
    shiftId: shift.id,
    sinceMs: (startMs + endMs) / 2 - DAY_MS / 2,
  });
  return (
    <>
      <AppText
        size="caption"
        weight="semibold"
        color={COLORS.accentMuted}
        style={styles.tallyTitle}
      >
        {t('ownTally')}
      </AppText>
      <HeroFigures counts={data && { ...data, defectiveCount: data.alteredCount }} />
    </>
  );
}

/** The user's line, shift and inspection type, with their own tally for the shift. */
export function ShiftCard(): ReactElement {
  const { t } = useTranslation(['home', 'scan', 'common']);
  const { joinDetails } = useFormatters();
  const { lines, shifts, floors } = useCatalogIndex();
  const { lineId, shiftId, type, operation } = useWorkContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const line = lines.get(lineId ?? '');
  const shift = shifts.get(shiftId ?? '');
  if (!line || !shift) {
    return <Notice title={t('scan:notAssigned.title')} message={t('scan:notAssigned.message')} />;
  }

  return (
    <HeroCard>
      <View style={styles.heading}>
        <Touchable
          accessibilityHint={t('changeWorkContext')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.titles}
        >
          <View style={styles.titleRow}>
            <AppText size="title" weight="bold" color={COLORS.textOnDark} style={styles.title}>
              {joinDetails(line.name, shift.name)}
            </AppText>
            <Icon name="chevron-down" size={18} color={COLORS.textOnDark} />
          </View>
          <AppText size="caption" color={COLORS.textOnDarkSecondary}>
            {joinDetails(floors.get(line.floorId)?.name, `${shift.start}–${shift.end}`, operation)}
          </AppText>
        </Touchable>
        <Chip
          variant="onDark"
          label={t(`common:inspectionTypes.${type}`)}
          trailingIcon="chevron-down"
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <ShiftTally shift={shift} />
      {isSheetOpen && <WorkContextSheet onClose={() => setIsSheetOpen(false)} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  titles: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
  tallyTitle: { paddingTop: SPACING.md },
});
