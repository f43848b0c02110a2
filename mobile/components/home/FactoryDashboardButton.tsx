import type { ReactElement } from 'react';
import { useDashboardFilters } from '@/hooks/dashboard/useDashboardFilters';
import { MainActionButton } from './MainActionButton';
import type { Tile } from './TileGrid';

/** Resets the Dashboard's filters before `onPress`, so that it opens on the figures of Home. */
export function FactoryDashboardButton({ onPress, ...tile }: Tile): ReactElement {
  const { defaultFilters, changeFilters } = useDashboardFilters();

  function openDashboard(): void {
    changeFilters(defaultFilters);
    onPress();
  }

  return <MainActionButton {...tile} onPress={openDashboard} />;
}
