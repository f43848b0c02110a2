import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LineRankingCard } from '@/components/dashboard/LineRankingCard';
import { StaleFiguresNotice } from '@/components/dashboard/StaleFiguresNotice';
import { AppText, HeroCard, RetryNotice } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useDashboard } from '@/hooks/dashboard/useDashboard';
import { useDashboardFilters } from '@/hooks/dashboard/useDashboardFilters';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { UnreachableError } from '@/services/api/apiErrors';
import { HeroFigures } from './HeroFigures';

/** A manager's Home: the whole factory's figures above `children`, and its lines below them. */
export function FactoryOverview({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation(['home', 'common', 'dashboard']);
  const navigation = useNavigation();
  const { formatTime, joinDetails } = useFormatters();
  const { isTablet } = useLayout();
  const { defaultFilters, shifts, changeFilters } = useDashboardFilters();
  const { dashboard, error, refetch } = useDashboard(defaultFilters);
  const shift = shifts.find(({ id }) => id === defaultFilters.shiftId);
  const isOffline = error instanceof UnreachableError;

  function openLine(lineId: string): void {
    changeFilters({ ...defaultFilters, lineId });
    navigation.navigate('Tabs', { screen: 'Dashboard' });
  }

  return (
    <>
      <HeroCard>
        <AppText size="title" weight="bold" color={COLORS.textOnDark}>
          {joinDetails(t('managerScope'), shift?.name)}
        </AppText>
        <AppText size="caption" color={COLORS.textOnDarkSecondary} style={styles.scope}>
          {joinDetails(
            t(`common:inspectionTypes.${defaultFilters.type}`),
            dashboard && formatTime(dashboard.generatedAt),
          )}
        </AppText>
        <HeroFigures counts={dashboard?.totals} />
      </HeroCard>
      {error && dashboard && (
        <StaleFiguresNotice error={error} generatedAt={dashboard.generatedAt} />
      )}
      {error && !dashboard && (
        <RetryNotice
          icon={isOffline ? 'cloud-offline' : 'warning'}
          title={t(isOffline ? 'dashboard:offline.title' : 'common:loadError.title')}
          message={t(isOffline ? 'dashboard:offline.message' : 'common:loadError.message')}
          onRetry={refetch}
        />
      )}
      {children}
      {dashboard && dashboard.totals.inspectedCount > 0 && (
        <LineRankingCard
          dashboard={dashboard}
          collapsedCount={isTablet ? 6 : 3}
          onLinePress={openLine}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scope: { paddingBottom: SPACING.lg },
});
