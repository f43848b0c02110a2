import { sumDefectCounts, type GarmentSide, type Marker, type Style } from '@topstitch/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Image } from 'react-native-svg';
import { AppText, LeftToRightView } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useStyleImageUri } from '@/hooks/useStyleImageUri';
import { useZoomGesture } from '@/hooks/useZoomGesture';
import { findNearestMarker, getImageFrame, getMarkerPoint } from '@/utils/garmentGeometry';
import { MarkerPin } from './MarkerPin';

/** The wearer's sides, from the left edge of the image to the right. */
const WEARER_SIDES = { front: ['right', 'left'], back: ['left', 'right'] } as const;
const MAX_TAP_DISTANCE = 16;

export interface MarkerCount {
  markerId?: string | null;
  count: number;
}

interface GarmentMapProps {
  garmentStyle: Style;
  side: GarmentSide;
  /** Entries of one marker are summed, so a list of defects can be passed as it is. */
  counts: readonly MarkerCount[];
  /** `entry` also shows markers with no defect; `heat` sizes and colors each pin by its count. */
  variant: 'entry' | 'pins' | 'heat';
  /** The map grows beyond this to fill its parent. */
  minHeight: number;
  /** The zoom resets when this changes. */
  zoomKey?: string;
  /** Receives the shown marker nearest to a tap. */
  onMarkerPress?: (marker: Marker) => void;
}

/** Draws the image and its markers in one SVG, which right-to-left layouts do not mirror. */
export function GarmentMap({
  garmentStyle,
  side,
  counts,
  variant,
  minHeight,
  zoomKey,
  onMarkerPress,
}: GarmentMapProps): ReactElement {
  const { t } = useTranslation();
  const { formatName, joinDetails } = useFormatters();
  const [viewport, setViewport] = useState({ width: minHeight, height: minHeight });
  const { zoom, zoomGesture } = useZoomGesture(viewport, zoomKey);
  const isFront = side === 'front';
  const imageUrl = isFront ? garmentStyle.imageUrl : garmentStyle.backImageUrl;
  const imageUri = useStyleImageUri(imageUrl);
  const aspectRatio = isFront ? garmentStyle.imageAspectRatio : garmentStyle.backImageAspectRatio;
  const imageFrame = getImageFrame(viewport, aspectRatio, zoom);
  const spaceBelowImage = viewport.height - imageFrame.y - imageFrame.height;
  const sideLabelOffset = Math.max(spaceBelowImage - SPACING.xl, 0);

  const getCount = (marker: Marker): number =>
    sumDefectCounts(counts.filter(({ markerId }) => markerId === marker.id));
  const maxCount = Math.max(...garmentStyle.markers.map(getCount));
  const markers = garmentStyle.markers
    .filter((marker) => marker.side === side)
    .filter((marker) => getCount(marker) > 0 || (variant === 'entry' && !marker.isArchived))
    .sort((first, second) => getCount(first) - getCount(second));
  const description = joinDetails(
    garmentStyle.name,
    t(`garment.${side}`),
    ...markers
      .map((marker) => getCount(marker) > 0 && `${formatName(marker)} ${getCount(marker)}`)
      .reverse(),
  );

  const tap = Gesture.Tap()
    .withTestId('garment-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart((event) => {
      const marker = findNearestMarker(markers, imageFrame, event);
      if (marker) onMarkerPress?.(marker);
    });

  return (
    <GestureDetector gesture={Gesture.Race(zoomGesture, tap)}>
      <View
        accessible
        role="img"
        aria-label={description}
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={[styles.map, { minHeight }]}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${viewport.width} ${viewport.height}`}
          style={StyleSheet.absoluteFill}
        >
          {imageUri ? (
            <Image key={imageUrl} href={imageUri} preserveAspectRatio="none" {...imageFrame} />
          ) : null}
          {markers.map((marker) => (
            <MarkerPin
              key={marker.id}
              testID={`marker-${marker.label}`}
              center={getMarkerPoint(marker, imageFrame)}
              count={getCount(marker)}
              intensity={variant === 'heat' ? getCount(marker) / maxCount : undefined}
            />
          ))}
        </Svg>
        <LeftToRightView style={[styles.wearerSides, { bottom: sideLabelOffset }]}>
          {WEARER_SIDES[side].map((wearerSide) => (
            <AppText key={wearerSide} size="caption" color={COLORS.textSecondary}>
              {t(`garment.${wearerSide}`)}
            </AppText>
          ))}
        </LeftToRightView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  wearerSides: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: SPACING.sm,
    pointerEvents: 'none',
  },
});
