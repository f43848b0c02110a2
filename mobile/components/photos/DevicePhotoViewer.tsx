import type { ReactElement } from 'react';
import { Dimensions, Platform, useWindowDimensions } from 'react-native';
import ImageViewing from 'react-native-image-viewing';
import type { PhotoViewerProps } from '@/services/AppServices';
import { PagedPhotoViewer } from './PagedPhotoViewer';

const LAUNCH_SCREEN_WIDTH = Dimensions.get('screen').width;

/** Uses react-native-image-viewing wherever it can show the photos, and the paged viewer elsewhere. */
export function DevicePhotoViewer(props: PhotoViewerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  // The library supports portrait only, and measures the screen once, at launch.
  const fitsWindow = width < height && width === LAUNCH_SCREEN_WIDTH;
  // On Android it passes its source in the form for which React Native's Image drops headers.
  const dropsRequestHeaders =
    Platform.OS === 'android' && props.images.some((image) => image.headers);

  if (!fitsWindow || dropsRequestHeaders) return <PagedPhotoViewer {...props} />;
  return <ImageViewing visible {...props} />;
}
