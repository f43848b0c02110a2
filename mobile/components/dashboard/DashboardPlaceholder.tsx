import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, Grid, Skeleton } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { UnreachableError } from '@/services/api/apiErrors';
import { SectionPair } from './SectionPair';

const TILE_KEYS = ['passed', 'dhu', 'defective', 'rejected'];

interface DashboardPlaceholderProps {
  error: Error | null;
  onRetry: () => void;
}

/** The loading, offline or error state of a view that has no cached figures. */
export function DashboardPlaceholder({ error, onRetry }: DashboardPlaceholderProps): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { isPortraitTablet } = useLayout();

  if (error instanceof UnreachableError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('offline.title')}
        message={t('offline.message')}
        action={{ label: t('common:tryAgain'), icon: 'refresh', onPress: onRetry }}
      />
    );
  }
  if (error) return <ErrorState onRetry={onRetry} />;

  return (
    <>
      <SectionPair>
        <Skeleton height={148} style={{ flexGrow: 1 }} />
        <Grid columnCount={isPortraitTablet ? 4 : 2}>
          {TILE_KEYS.map((key) => (
            <Skeleton key={key} height={96} />
          ))}
        </Grid>
      </SectionPair>
      <SectionPair>
        <Skeleton height={320} />
        <Skeleton height={200} style={{ flexGrow: 1 }} />
      </SectionPair>
    </>
  );
}
