import { useQuery } from '@tanstack/react-query';
import { getAuthorizationHeaders } from '@/services/api/TokenHolder';
import type { PhotoViewerProps } from '@/services/AppServices';
import { useServices } from './useServices';

/**
 * Returns an image source for each of `photoIds`: the device's file, or else the server's copy.
 * The list is empty until the device has been checked.
 */
export function usePhotoSources(
  photoIds: readonly string[],
  size: 'thumbnail' | 'full',
): PhotoViewerProps['images'] {
  const { photoStorage, serverUrl, tokenHolder } = useServices();
  const { data: localUris = [] } = useQuery({
    queryKey: ['localPhotoUris', photoIds],
    queryFn: () => Promise.all(photoIds.map((photoId) => photoStorage.findPhotoUri(photoId))),
  });
  const query = size === 'thumbnail' ? '?size=thumbnail' : '';
  const headers = getAuthorizationHeaders(tokenHolder.token);

  return localUris.map((uri, index) =>
    uri ? { uri } : { uri: `${serverUrl}/photos/${photoIds[index]}${query}`, headers },
  );
}
