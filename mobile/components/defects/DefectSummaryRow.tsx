import type { Defect, TicketDefect } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { ListRow } from '@/components/ui';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useDefectNames } from '@/hooks/useDefectNames';
import { FlaggedPointRow } from './FlaggedPointRow';

/** A read-only defect with its location and photos, or with its measured value. */
export function DefectSummaryRow({ defect }: { defect: Defect | TicketDefect }): ReactElement {
  const { getCountedName, getLocationName } = useDefectNames();
  const spec = useCatalogIndex().measurementSpecs.get(defect.measurementSpecId ?? '');
  if (spec && 'measuredValue' in defect) {
    return <FlaggedPointRow spec={spec} text={defect.measuredValue ?? ''} />;
  }

  const title = getCountedName(defect);
  const caption = getLocationName(defect);
  const photos = (
    <View style={styles.photos}>
      <PhotoStrip photos={defect.photoIds.map((photoId) => ({ photoId, title, caption }))} />
    </View>
  );

  return <ListRow title={title} subtitle={caption} trailing={photos} />;
}

const styles = StyleSheet.create({
  photos: { maxWidth: 2 * TOUCH_TARGET_SIZE + SPACING.sm },
});
