import type { PieceWithState } from '@topstitch/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import { useWorkContext } from '@/hooks/useWorkContext';
import { getPieceOutcome } from '@/utils/pieceProgress';

const OUTCOMES = ['passed', 'repaired', 'altered', 'rejected'] as const;

/** Returns a function that counts a bundle's outcomes: "Passed: 18 · Rejected: 2". */
export function useBundleSummary(): (pieces: readonly PieceWithState[]) => string {
  const { t } = useTranslation(['inspection', 'common']);
  const { joinDetails } = useFormatters();
  const stage = useWorkContext();

  return (pieces) =>
    joinDetails(
      ...OUTCOMES.map((outcome) => {
        const total = pieces.filter((piece) => getPieceOutcome(piece, stage) === outcome).length;
        return (
          total > 0 && t('bundle.outcomeTotal', { outcome: t(`common:outcomes.${outcome}`), total })
        );
      }),
    );
}
