import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { usePhotoSources } from '@/hooks/usePhotoSources';
import { useServices } from '@/hooks/useServices';
import { lockKeyboardFocus } from '@/utils/keyboardFocus';

export interface GalleryPhoto {
  photoId: string;
  title: string;
  caption?: string;
}

interface PhotoGalleryProps {
  photos: readonly GalleryPhoto[];
  initialIndex: number;
  onClose: () => void;
  renderActions?: (photoId: string) => ReactNode;
}

/** Shows photos full screen with their captions while it is mounted. */
export function PhotoGallery({
  photos,
  initialIndex,
  onClose,
  renderActions,
}: PhotoGalleryProps): ReactElement | null {
  const { t } = useTranslation(['defects', 'common']);
  const { PhotoViewer } = useServices();
  const { direction } = useLanguage();
  const insets = useSafeAreaInsets();
  const images = usePhotoSources(
    photos.map((photo) => photo.photoId),
    'full',
  );
  // A scanner input that competed for the focus could leave it on Delete, which Enter would press.
  useEffect(() => lockKeyboardFocus(), []);

  const barStyle = { direction, marginHorizontal: Math.max(insets.left, insets.right) };

  const renderHeader = ({ imageIndex }: { imageIndex: number }): ReactElement => (
    <View style={[styles.header, barStyle, { paddingTop: insets.top + SPACING.xs }]}>
      <StatusBar style="light" />
      <AppText weight="semibold" color={COLORS.textOnDark}>
        {t('photos.position', { position: imageIndex + 1, total: photos.length })}
      </AppText>
      <IconButton
        icon="close"
        label={t('common:dismiss')}
        color={COLORS.textOnDark}
        onPress={onClose}
      />
    </View>
  );

  const renderFooter = ({ imageIndex }: { imageIndex: number }): ReactElement | null => {
    const photo = photos[imageIndex];
    if (!photo) return null;
    return (
      <View style={[styles.footer, barStyle, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <AppText weight="semibold" color={COLORS.textOnDark}>
          {photo.title}
        </AppText>
        {photo.caption ? (
          <AppText size="label" color={COLORS.textOnDarkSecondary}>
            {photo.caption}
          </AppText>
        ) : null}
        {renderActions && <View style={styles.actions}>{renderActions(photo.photoId)}</View>}
      </View>
    );
  };

  if (images.length === 0) return null;
  return (
    <PhotoViewer
      images={images}
      imageIndex={initialIndex}
      onRequestClose={onClose}
      HeaderComponent={renderHeader}
      FooterComponent={renderFooter}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.xs,
    paddingStart: SPACING.lg,
    backgroundColor: COLORS.navyDeep,
  },
  footer: { padding: SPACING.lg, backgroundColor: COLORS.navyDeep },
  actions: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.md },
});
