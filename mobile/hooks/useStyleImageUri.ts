import { skipToken, useQuery } from '@tanstack/react-query';
import { loadStyleImage } from '@/services/sync/styleImages';
import { getStyleImageQueryKey } from '@/store/queryClient';
import { useRuntime } from './useRuntime';
import { useUser } from './useUser';

/** Returns a data URI, or null while the image is loading or unavailable. */
export function useStyleImageUri(imageUrl: string | null): string | null {
  const { device } = useRuntime();
  const { factoryId } = useUser();
  const { data } = useQuery({
    queryKey: getStyleImageQueryKey(imageUrl),
    queryFn: imageUrl ? () => loadStyleImage(device, factoryId, imageUrl) : skipToken,
    staleTime: Infinity,
  });
  return data ?? null;
}
