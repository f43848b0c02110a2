import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useFormatters } from '@/hooks/useFormatters';
import { useWorkContext } from '@/hooks/useWorkContext';
import type { Draft } from '@/store/draft/draft';
import { findRejection } from '@/utils/pieceProgress';

/** Warnings about the piece, shown before its result is entered. */
export function PieceNotices({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation(['inspection', 'common']);
  const { formatTime, joinDetails } = useFormatters();
  const { lines } = useCatalogIndex();
  const selectedLine = lines.get(useWorkContext().lineId ?? '');
  const pieceLine = lines.get(draft.bundle?.lineId ?? '');
  const rejection = findRejection(draft.pieceState);

  return (
    <>
      {draft.pendingVoid && (
        <Notice tone="accent" icon="swap-horizontal" message={t('notices.changingResult')} />
      )}
      {rejection && (
        <Notice
          tone="reject"
          title={t('notices.rejectedEarlier')}
          message={joinDetails(
            t(`common:inspectionTypes.${rejection.type}`),
            rejection.operation,
            formatTime(rejection.createdAt),
          )}
        />
      )}
      {pieceLine && selectedLine && pieceLine !== selectedLine && (
        <Notice
          message={t('notices.otherLine', {
            pieceLine: pieceLine.name,
            ownLine: selectedLine.name,
          })}
        />
      )}
    </>
  );
}
