import type { ReactElement } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';
import ImageViewing from 'react-native-image-viewing';
import type { PhotoViewerProps } from '@/services/AppServices';
import { PagedPhotoViewer } from './PagedPhotoViewer';

const LAUNCH_WIDTH = Dimensions.get('window').width;

/** react-native-image-viewing measures the screen once, at launch, so it cannot serve after a rotation. */
export function DevicePhotoViewer(props: PhotoViewerProps): ReactElement {
  const { width } = useWindowDimensions();
  return width === LAUNCH_WIDTH ? (
    <ImageViewing visible {...props} />
  ) : (
    <PagedPhotoViewer {...props} />
  );
}
