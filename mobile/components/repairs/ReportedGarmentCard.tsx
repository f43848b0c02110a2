import type { GarmentSide, Style } from '@topstitch/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GarmentMap, type MarkerCount } from '@/components/defects/GarmentMap';
import { GarmentSideControl } from '@/components/defects/GarmentSideControl';
import { Card } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

interface ReportedGarmentCardProps {
  garmentStyle: Style;
  defects: readonly MarkerCount[];
}

/** The garment with `defects` pinned. It offers both sides only when both have pins. */
export function ReportedGarmentCard({
  garmentStyle,
  defects,
}: ReportedGarmentCardProps): ReactElement {
  const { isShort } = useLayout();
  const pinnedSides = garmentStyle.markers
    .filter((marker) => defects.some(({ markerId }) => markerId === marker.id))
    .map((marker) => marker.side);
  const [side, setSide] = useState<GarmentSide>(pinnedSides[0] ?? 'front');

  return (
    <Card style={styles.card}>
      {new Set(pinnedSides).size > 1 && (
        <GarmentSideControl
          garmentStyle={garmentStyle}
          side={side}
          counts={defects}
          onChange={setSide}
        />
      )}
      <GarmentMap
        key={side}
        garmentStyle={garmentStyle}
        side={side}
        counts={defects}
        variant="pins"
        minHeight={isShort ? 180 : 230}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.sm },
});
