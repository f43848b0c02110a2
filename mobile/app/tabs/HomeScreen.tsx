import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { MODULE_IDS } from '@topstitch/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { SignOutDialog } from '@/components/auth/SignOutDialog';
import { FactoryDashboardButton } from '@/components/home/FactoryDashboardButton';
import { FactoryOverview } from '@/components/home/FactoryOverview';
import { MainActionButton } from '@/components/home/MainActionButton';
import { OldestRepairs } from '@/components/home/OldestRepairs';
import { ShiftCard } from '@/components/home/ShiftCard';
import { TileGrid, type Tile } from '@/components/home/TileGrid';
import { HiddenScannerInput } from '@/components/scan/HiddenScannerInput';
import { IconButton, Screen, ScrollContent, SectionTitle } from '@/components/ui';
import { MODULE_ICONS } from '@/constants/modules';
import { TAB_ICONS, type TabName } from '@/constants/tabs';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useCatalog } from '@/hooks/useCatalog';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useLayout } from '@/hooks/useLayout';
import { useOpenRepairTickets } from '@/hooks/useOpenRepairTickets';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useUser } from '@/hooks/useUser';
import { useWorkContext } from '@/hooks/useWorkContext';
import { syncNow } from '@/store/sync/syncThunks';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common', 'repairs', 'scan', 'settings', 'sync']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const user = useUser();
  const { factory } = useCatalog();
  const { isTablet } = useLayout();
  const { gap } = useContentStyle();
  const refreshProps = usePullToRefresh(() =>
    Promise.all([dispatch(syncNow()), queryClient.invalidateQueries()]),
  );
  const { data: repairs } = useOpenRepairTickets(useWorkContext().lineId);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const isManager = user.role === 'manager';

  function buildTabTile(screen: TabName): Tile {
    return {
      label: t(`common:tabs.${screen}`),
      icon: TAB_ICONS[screen].inactive,
      onPress: () => navigation.navigate('Tabs', { screen }),
    };
  }

  const repairTile: Tile = {
    ...buildTabTile('RepairQueue'),
    label: t('repairs:queue.title'),
    badgeCount: repairs?.length,
  };
  const syncTile: Tile = {
    label: t('sync:title'),
    icon: 'cloud-upload-outline',
    onPress: () => navigation.navigate('SyncStatus'),
  };
  const switchUserTile: Tile = {
    label: t('scan:shiftChange.switchUser'),
    icon: 'people-outline',
    onPress: () => setIsSignOutOpen(true),
  };
  const tiles = {
    inspector: [repairTile, syncTile, switchUserTile],
    supervisor: [repairTile, buildTabTile('Dashboard'), buildTabTile('Reports')],
    manager: [buildTabTile('Reports'), syncTile, switchUserTile],
  }[user.role];
  const moduleTiles = MODULE_IDS.filter((moduleId) =>
    factory.enabledModules.includes(moduleId),
  ).map((moduleId) => ({
    label: t(`modules.${moduleId}.short`),
    icon: MODULE_ICONS[moduleId],
    onPress: () => navigation.navigate('Module', { moduleId }),
  }));
  const actions = (
    <View style={[{ gap }, isTablet && styles.tabletRow]}>
      <View style={isTablet && styles.tabletCell}>
        {isManager ? (
          <FactoryDashboardButton {...buildTabTile('Dashboard')} />
        ) : (
          <MainActionButton {...buildTabTile('Scan')} />
        )}
      </View>
      <View style={isTablet && styles.tabletCell}>
        <TileGrid tiles={tiles} columnCount={3} />
      </View>
    </View>
  );

  return (
    <Screen
      isTab
      title={factory.name}
      subtitle={user.name}
      headerAction={
        <IconButton
          icon="settings-outline"
          label={t('settings:title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        {!isManager && <ShiftCard />}
        {isManager ? <FactoryOverview>{actions}</FactoryOverview> : actions}
        {moduleTiles.length > 0 && <SectionTitle title={t('modulesTitle')} />}
        <TileGrid tiles={moduleTiles} columnCount={isTablet ? 6 : 3} />
        {!isManager && <OldestRepairs repairs={repairs ?? []} />}
      </ScrollContent>
      {!isManager && <HiddenScannerInput />}
      {isSignOutOpen && <SignOutDialog onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabletRow: { flexDirection: 'row' },
  tabletCell: { flex: 1 },
});
