import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import type { DashboardFilterControl } from '@/hooks/dashboard/useDashboardFilters';
import { useCatalog } from '@/hooks/useCatalog';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useUser } from '@/hooks/useUser';
import { OptionChip } from './OptionChip';

export function DashboardFilterChips({
  filters,
  lines,
  shifts,
  changeFilters,
}: DashboardFilterControl): ReactElement {
  const { t } = useTranslation(['dashboard', 'reports', 'common']);
  const { inspectionTypes } = useCatalog().factory;
  const { floors } = useCatalogIndex();
  const allLinesLabel = t(
    useUser().role === 'manager' ? 'reports:filters.all.lineId' : 'reports:filters.myLines',
  );

  return (
    <View style={styles.chips}>
      <OptionChip
        title={t('common:fields.line')}
        options={[
          { value: null, label: allLinesLabel },
          ...lines.map(({ id, name, floorId }) => ({
            value: id,
            label: name,
            detail: floors.get(floorId)?.name,
          })),
        ]}
        value={filters.lineId}
        onSelect={(lineId) => changeFilters({ lineId })}
      />
      {shifts.length > 0 && (
        <OptionChip
          title={t('common:fields.shift')}
          options={shifts.map(({ id, name, start, end }) => ({
            value: id,
            label: name,
            detail: t('hourly.range', { start, end }),
          }))}
          value={filters.shiftId}
          onSelect={(shiftId) => changeFilters({ shiftId })}
        />
      )}
      {inspectionTypes.length > 1 && (
        <OptionChip
          title={t('common:fields.inspectionType')}
          options={inspectionTypes.map((type) => ({
            value: type,
            label: t(`common:inspectionTypes.${type}`),
          }))}
          value={filters.type}
          onSelect={(type) => changeFilters({ type })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
