import type { Role } from '@topstitch/domain';
import type { IconName } from '@/components/ui/Icon';

export type TabName = 'Home' | 'RepairQueue' | 'Scan' | 'Dashboard' | 'Reports';

export const TABS_BY_ROLE: Record<Role, readonly TabName[]> = {
  inspector: ['Home', 'Scan', 'RepairQueue'],
  supervisor: ['Home', 'RepairQueue', 'Scan', 'Dashboard', 'Reports'],
  manager: ['Home', 'Dashboard', 'Reports'],
};

export const TAB_ICONS: Record<TabName, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home', inactive: 'home-outline' },
  RepairQueue: { active: 'construct', inactive: 'construct-outline' },
  Scan: { active: 'scan', inactive: 'scan-outline' },
  Dashboard: { active: 'stats-chart', inactive: 'stats-chart-outline' },
  Reports: { active: 'document-text', inactive: 'document-text-outline' },
};
