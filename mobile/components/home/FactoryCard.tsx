import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, HeroCard } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useLiveRefetch } from '@/hooks/dashboard/useLiveRefetch';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useWorkContext } from '@/hooks/useWorkContext';
import { HeroFigures } from './HeroFigures';

const QUERY_KEY = 'factory-totals';

/** A manager's view of Home: the whole factory's figures. */
export function FactoryCard(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { dashboardApi } = useServices();
  const { formatTime, joinDetails } = useFormatters();
  const { type } = useWorkContext();
  const { data, dataUpdatedAt } = useQuery({
    queryKey: [QUERY_KEY, type],
    queryFn: ({ signal }) => dashboardApi.getDashboard({ type }, signal),
  });
  useLiveRefetch({ queryKeyPrefix: QUERY_KEY, minIntervalMs: 5000 });

  return (
    <HeroCard>
      <AppText size="title" weight="bold" color={COLORS.textOnDark}>
        {t('managerScope')}
      </AppText>
      <AppText size="caption" color={COLORS.textOnDarkSecondary}>
        {joinDetails(t(`common:inspectionTypes.${type}`), data && formatTime(dataUpdatedAt))}
      </AppText>
      <HeroFigures counts={data?.totals} />
    </HeroCard>
  );
}
