import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useZoomGesture } from '@/hooks/useZoomGesture';

/** A photo that fills its parent and follows a pinch. */
export function ZoomablePhoto({ source }: { source: ImageSource | undefined }): ReactElement {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const { zoom, zoomGesture } = useZoomGesture(viewport);
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];

  return (
    <GestureDetector gesture={zoomGesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={StyleSheet.absoluteFill}
      >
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
