import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RetryNotice, SkeletonList } from '@/components/ui';
import type { PagedResult } from '@/hooks/reports/useReportQueries';

/** Ends a list that has another page. */
export function PagedListFooter({ result }: { result: PagedResult<unknown> }): ReactElement {
  const { t } = useTranslation('reports');
  if (!result.isFetchNextPageError || result.isFetching) return <SkeletonList rowCount={1} />;

  return <RetryNotice message={t('loadMoreFailed')} onRetry={() => void result.fetchNextPage()} />;
}
