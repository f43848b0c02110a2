import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, SkeletonList } from '@/components/ui';
import type { PagedResult } from '@/hooks/reports/useReportQueries';

/** Ends a list that has another page. */
export function PagedListFooter({ result }: { result: PagedResult<unknown> }): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  if (!result.isFetchNextPageError || result.isFetching) return <SkeletonList rowCount={1} />;

  return (
    <Notice message={t('loadMoreFailed')}>
      <Button
        isCompact
        variant="outline"
        icon="refresh"
        label={t('common:tryAgain')}
        onPress={() => void result.fetchNextPage()}
      />
    </Notice>
  );
}
