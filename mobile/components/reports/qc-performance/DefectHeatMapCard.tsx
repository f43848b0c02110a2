import type { GarmentSide, MarkerDefectCount } from '@topstitch/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GarmentMap } from '@/components/defects/GarmentMap';
import { GarmentSideControl } from '@/components/defects/GarmentSideControl';
import { AppText, Chip, OptionSheet, SectionCard } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useCatalog } from '@/hooks/useCatalog';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import {
  rankMarkersByDefectCount,
  rankStylesByDefectCount,
} from '@/services/reports/heatMapRanking';

interface DefectHeatMapCardProps {
  counts: MarkerDefectCount[];
  defectTypeChip: ReactNode;
}

/** What the user picked. Each unset part follows the highest count. */
interface HeatMapSelection {
  styleId?: string;
  side?: GarmentSide;
  markerId?: string;
}

export function DefectHeatMapCard({
  counts,
  defectTypeChip,
}: DefectHeatMapCardProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { formatName, joinDetails } = useFormatters();
  const { isNarrow, isLandscapePhone } = useLayout();
  const portraitMapHeight = isNarrow ? 250 : 290;
  const [selection, setSelection] = useState<HeatMapSelection>({});
  const [isStyleSheetOpen, setIsStyleSheetOpen] = useState(false);
  const rankedStyles = rankStylesByDefectCount(useCatalog().styles, counts);
  const garmentStyle = rankedStyles.find(({ id }) => id === selection.styleId) ?? rankedStyles[0];

  if (!garmentStyle) {
    return (
      <SectionCard title={t('heatMap.title')}>
        {defectTypeChip}
        <AppText size="label" color={COLORS.textSecondary}>
          {t('heatMap.empty')}
        </AppText>
      </SectionCard>
    );
  }

  const styleCounts = counts.filter(({ styleId }) => styleId === garmentStyle.id);
  const rankedMarkers = rankMarkersByDefectCount(garmentStyle.markers, styleCounts);
  const side =
    (garmentStyle.backImageUrl ? selection.side : undefined) ?? rankedMarkers[0]?.side ?? 'front';
  const sideMarkers = rankedMarkers.filter((marker) => marker.side === side);
  const captionMarker = sideMarkers.find(({ id }) => id === selection.markerId) ?? sideMarkers[0];
  const garmentProps = { garmentStyle, side, counts: styleCounts };

  return (
    <SectionCard
      title={t('heatMap.title')}
      control={
        <Chip
          label={garmentStyle.code}
          trailingIcon="chevron-down"
          accessibilityLabel={t('heatMap.style', { code: garmentStyle.code })}
          onPress={() => setIsStyleSheetOpen(true)}
        />
      }
    >
      {defectTypeChip}
      <GarmentMap
        {...garmentProps}
        variant="heat"
        minHeight={isLandscapePhone ? 200 : portraitMapHeight}
        onMarkerPress={(marker) => setSelection({ ...selection, markerId: marker.id })}
      />
      <View style={styles.footer}>
        <AppText size="label" weight="semibold" aria-live="polite" style={styles.caption}>
          {captionMarker
            ? joinDetails(
                formatName(captionMarker),
                t('common:defectCount', { count: captionMarker.defectCount }),
              )
            : t('heatMap.emptySide')}
        </AppText>
        <GarmentSideControl
          {...garmentProps}
          onChange={(value) => setSelection({ ...selection, side: value })}
        />
      </View>
      {isStyleSheetOpen && (
        <OptionSheet
          title={t('common:fields.style')}
          options={rankedStyles.map(({ id, code, name, defectCount }) => ({
            value: id,
            label: code,
            detail: joinDetails(name, t('common:defectCount', { count: defectCount })),
          }))}
          value={garmentStyle.id}
          onSelect={(styleId) => setSelection({ styleId })}
          onClose={() => setIsStyleSheetOpen(false)}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  caption: { flex: 1 },
});
