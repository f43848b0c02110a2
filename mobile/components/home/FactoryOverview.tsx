import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineRankingCard } from '@/components/dashboard/LineRankingCard';
import { StaleFiguresNotice } from '@/components/dashboard/StaleFiguresNotice';
import { AppText, HeroCard, Notice } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useDashboard } from '@/hooks/dashboard/useDashboard';
import { useDashboardFilters } from '@/hooks/dashboard/useDashboardFilters';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { useWorkContext } from '@/hooks/useWorkContext';
import { HeroFigures } from './HeroFigures';

/** A manager's Home: the whole factory's figures above `children`, and its lines below them. */
export function FactoryOverview({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation(['home', 'common', 'dashboard']);
  const navigation = useNavigation();
  const { formatTime, joinDetails } = useFormatters();
  const { isTablet, isWide } = useLayout();
  const { type } = useWorkContext();
  const { changeFilters } = useDashboardFilters();
  const { dashboard, error } = useDashboard({ lineId: null, shiftId: null, type });

  function openLine(lineId: string): void {
    changeFilters({ lineId, type });
    navigation.navigate('Tabs', { screen: 'Dashboard' });
  }

  return (
    <>
      <HeroCard>
        <AppText size="title" weight="bold" color={COLORS.textOnDark}>
          {t('managerScope')}
        </AppText>
        <AppText size="caption" color={COLORS.textOnDarkSecondary}>
          {joinDetails(
            t(`common:inspectionTypes.${type}`),
            dashboard && formatTime(dashboard.generatedAt),
          )}
        </AppText>
        <HeroFigures counts={dashboard?.totals} />
      </HeroCard>
      {error && dashboard && (
        <StaleFiguresNotice error={error} generatedAt={dashboard.generatedAt} />
      )}
      {error && !dashboard && (
        <Notice
          icon="cloud-offline"
          title={t('dashboard:offline.title')}
          message={t('dashboard:offline.message')}
        />
      )}
      {children}
      {dashboard && dashboard.totals.inspectedCount > 0 && (
        <LineRankingCard
          dashboard={dashboard}
          collapsedCount={isTablet && !isWide ? 6 : 3}
          onLinePress={openLine}
        />
      )}
    </>
  );
}
