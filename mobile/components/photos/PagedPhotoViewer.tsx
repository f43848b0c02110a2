import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import type { PhotoViewerProps } from '@/services/AppServices';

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
      <View style={[styles.viewer, { direction }]}>
        <Image source={images[index]} contentFit="contain" style={StyleSheet.absoluteFill} />
        <HeaderComponent imageIndex={index} />
        <View style={styles.pageButtons}>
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
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: COLORS.black },
  pageButtons: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.sm,
  },
  pageButton: { backgroundColor: COLORS.backdrop },
});
