import type { ModuleId } from '@topstitch/domain';
import type { IconName } from '@/components/ui/Icon';

export const MODULE_ICONS: Record<ModuleId, IconName> = {
  'cut-plan': 'cut-outline',
  audits: 'clipboard-outline',
  'fabric-inspection': 'layers-outline',
  packaging: 'cube-outline',
  'line-transfer': 'swap-horizontal-outline',
  'made-to-measure': 'body-outline',
  'vendor-tracking': 'storefront-outline',
};
