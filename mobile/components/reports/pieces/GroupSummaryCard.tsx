import type { UnresolvedGroup } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GarmentMap } from '@/components/defects/GarmentMap';
import { AppText, Card } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useReportNames } from '@/hooks/reports/useReportNames';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';

interface GroupSummaryCardProps {
  group: UnresolvedGroup;
  /** The current count, which the group's marker shows. */
  pieceCount: number;
}

export function GroupSummaryCard({ group, pieceCount }: GroupSummaryCardProps): ReactElement {
  const { joinDetails } = useFormatters();
  const { getDefectTitle } = useReportNames();
  const { isShort } = useLayout();
  const garmentStyle = useCatalogIndex().styles.get(group.styleId);
  const marker = garmentStyle?.markers.find(({ id }) => id === group.markerId);

  return (
    <Card style={styles.card}>
      <AppText role="heading" size="title" weight="bold">
        {getDefectTitle(group)}
      </AppText>
      <AppText size="label" color={COLORS.textSecondary}>
        {joinDetails(group.styleCode, garmentStyle?.name)}
      </AppText>
      {garmentStyle?.imageUrl ? (
        <GarmentMap
          garmentStyle={garmentStyle}
          side={marker?.side ?? 'front'}
          counts={[{ markerId: group.markerId, count: pieceCount }]}
          variant="pins"
          minHeight={isShort ? 180 : 230}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
