import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { COLORS, RADIUS } from '@/constants/theme';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useStyleImageUri } from '@/hooks/useStyleImageUri';

interface StyleThumbnailProps {
  styleId: string | undefined;
  size?: number;
}

export function StyleThumbnail({ styleId, size = 56 }: StyleThumbnailProps): ReactElement {
  const garmentStyle = useCatalogIndex().styles.get(styleId ?? '');
  const imageUri = useStyleImageUri(garmentStyle?.imageUrl ?? null);

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {imageUri ? (
        <Image source={imageUri} contentFit="contain" style={styles.image} />
      ) : (
        <Icon name="shirt-outline" size={size / 2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.navyTint,
  },
  image: { width: '100%', height: '100%' },
});
