import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import { COLORS, RADIUS, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { usePhotoSources } from '@/hooks/usePhotoSources';

interface PhotoThumbnailProps {
  photoId: string;
  size?: number;
  onPress?: () => void;
}

/** Shows an icon until the photo has loaded, and for another device's photo while offline. */
export function PhotoThumbnail({
  photoId,
  size = TOUCH_TARGET_SIZE,
  onPress,
}: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation('defects');
  const [source] = usePhotoSources([photoId], 'thumbnail');
  const thumbnail = (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Icon name="image-outline" color={COLORS.textSecondary} />
      <Image source={source} recyclingKey={photoId} style={StyleSheet.absoluteFill} />
    </View>
  );

  if (!onPress) return thumbnail;
  return (
    <Touchable aria-label={t('photos.view')} onPress={onPress}>
      {thumbnail}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.divider,
  },
});
