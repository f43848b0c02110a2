import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { IconButton } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import type { PhotoViewerProps } from '@/services/AppServices';
import { ZoomablePhoto } from './ZoomablePhoto';

/** A full-screen viewer with previous and next buttons, which fits any window size. */
export function PagedPhotoViewer({
  images,
  imageIndex,
  onRequestClose,
  HeaderComponent,
  FooterComponent,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation('defects');
  const { direction } = useLanguage();
  const [index, setIndex] = useState(imageIndex);
  const buttonProps = { color: COLORS.textOnDark, style: styles.pageButton };

  return (
    <Modal
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView style={[styles.viewer, { direction }]}>
        <HeaderComponent imageIndex={index} />
        <View style={styles.photoArea}>
          <ZoomablePhoto key={index} source={images[index]} />
          <View>
            {index > 0 && (
              <IconButton
                icon="chevron-back"
                label={t('photos.previous')}
                onPress={() => setIndex(index - 1)}
                {...buttonProps}
              />
            )}
          </View>
          {index < images.length - 1 && (
            <IconButton
              icon="chevron-forward"
              label={t('photos.next')}
              onPress={() => setIndex(index + 1)}
              {...buttonProps}
            />
          )}
        </View>
        <FooterComponent imageIndex={index} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: COLORS.black },
  photoArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.sm,
    overflow: 'hidden',
  },
  pageButton: { backgroundColor: COLORS.backdrop },
});
