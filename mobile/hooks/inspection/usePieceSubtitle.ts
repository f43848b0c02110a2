import { useFormatters } from '@/hooks/useFormatters';
import type { DraftSubject } from '@/store/draft/draft';

export function usePieceSubtitle({ pieceCode, bundle }: DraftSubject): string {
  return useFormatters().joinDetails(pieceCode, bundle?.color, bundle?.size);
}
