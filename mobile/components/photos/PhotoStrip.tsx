import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { PhotoGallery, type GalleryPhoto } from './PhotoGallery';
import { PhotoThumbnail } from './PhotoThumbnail';

/** iOS cannot present the camera while the viewer's modal is still closing. */
const MODAL_DISMISSAL_MS = 500;

interface PhotoStripProps extends PropsWithChildren {
  photos: readonly GalleryPhoto[];
  size?: number;
  /** Adds Retake and Delete to the full-screen view. */
  editActions?: { onRetake: (photoId: string) => void; onDelete: (photoId: string) => void };
}

/** A wrapping row of thumbnails that open full screen. `children` follow the last thumbnail. */
export function PhotoStrip({ photos, size, editActions, children }: PhotoStripProps): ReactElement {
  const { t } = useTranslation(['defects', 'common']);
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  const renderActions = (photoId: string): ReactElement => (
    <>
      <Button
        label={t('photos.retake')}
        icon="camera-outline"
        variant="outline"
        style={styles.action}
        onPress={() => {
          setOpenIndex(null);
          setTimeout(() => editActions?.onRetake(photoId), MODAL_DISMISSAL_MS);
        }}
      />
      <Button
        label={t('common:delete')}
        icon="trash-outline"
        variant="dangerOutline"
        style={styles.action}
        onPress={() => {
          setOpenIndex(null);
          editActions?.onDelete(photoId);
        }}
      />
    </>
  );

  return (
    <View style={styles.strip}>
      {photos.map(({ photoId }, index) => (
        <PhotoThumbnail
          key={photoId}
          photoId={photoId}
          size={size}
          onPress={() => setOpenIndex(index)}
        />
      ))}
      {children}
      {openIndex !== null && (
        <PhotoGallery
          photos={photos}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
          renderActions={editActions && renderActions}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flex: 1 },
});
