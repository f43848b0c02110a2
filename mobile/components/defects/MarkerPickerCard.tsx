import type { GarmentSide, Style } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconButton } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useDraftState } from '@/hooks/inspection/useDraftState';
import { useLayout } from '@/hooks/useLayout';
import type { Draft } from '@/store/draft/draft';
import { GarmentMap } from './GarmentMap';
import { GarmentSideControl } from './GarmentSideControl';

const LANDSCAPE_MAP_SIZE = 176;

interface MarkerPickerCardProps {
  garmentStyle: Style;
  draft: Draft;
  onSelect: (markerId: string) => void;
  onOpenList: () => void;
}

export function MarkerPickerCard({
  garmentStyle,
  draft: { defects, recordId },
  onSelect,
  onOpenList,
}: MarkerPickerCardProps): ReactElement {
  const { t } = useTranslation('defects');
  const { isShort, isLandscapePhone, isPortraitTablet } = useLayout();
  const [chosenSide, setSide] = useDraftState<GarmentSide>();
  const side = chosenSide ?? 'front';
  const stackedMapHeight = isShort ? 268 : 300;

  return (
    <Card
      style={[
        styles.card,
        isLandscapePhone && styles.landscapeCard,
        isPortraitTablet && styles.fixedCard,
      ]}
    >
      <View style={[styles.toolbar, isLandscapePhone && styles.landscapeToolbar]}>
        <View style={styles.sideControl}>
          <GarmentSideControl
            garmentStyle={garmentStyle}
            side={side}
            counts={defects}
            onChange={setSide}
          />
        </View>
        <IconButton
          icon="list"
          label={t('openLocationList')}
          onPress={onOpenList}
          style={styles.listButton}
        />
      </View>
      <View style={styles.map}>
        <GarmentMap
          zoomKey={`${recordId} ${side}`}
          garmentStyle={garmentStyle}
          side={side}
          counts={defects}
          variant="entry"
          minHeight={isLandscapePhone ? LANDSCAPE_MAP_SIZE : stackedMapHeight}
          onMarkerPress={(marker) => onSelect(marker.id)}
        />
      </View>
      {!isLandscapePhone && (
        <AppText size="label" color={COLORS.textSecondary} isCentered>
          {t('tapHint')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.md },
  // A card that shrank with each added defect would move the markers.
  fixedCard: { flexGrow: 0, minHeight: 560 },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  landscapeCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: SPACING.sm,
  },
  landscapeToolbar: { flexDirection: 'column' },
  map: { flexGrow: 1, minWidth: LANDSCAPE_MAP_SIZE },
  sideControl: { minWidth: 160, flexShrink: 1 },
  listButton: { backgroundColor: COLORS.input },
});
