import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useZoomGesture } from '@/hooks/useZoomGesture';

/** A photo that fills the window and follows a pinch. */
export function ZoomablePhoto({ source }: { source: ImageSource | undefined }): ReactElement {
  const { zoom, zoomGesture } = useZoomGesture(useWindowDimensions());
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];

  return (
    <GestureDetector gesture={zoomGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Image
          source={source}
          contentFit="contain"
          allowDownscaling={false}
          style={[styles.photo, { transform }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, transformOrigin: 'left top' },
});
