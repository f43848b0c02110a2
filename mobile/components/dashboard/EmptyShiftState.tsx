import type { Dashboard } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';

const CONTENT_BY_STATUS = {
  upcoming: {
    icon: 'time-outline',
    titleKey: 'empty.upcomingTitle',
    messageKey: 'empty.otherShiftMessage',
  },
  running: { icon: 'bar-chart-outline', titleKey: 'empty.title', messageKey: 'empty.message' },
  ended: {
    icon: 'time-outline',
    titleKey: 'empty.endedTitle',
    messageKey: 'empty.otherShiftMessage',
  },
} as const;

export function EmptyShiftState({ shiftStatus }: Pick<Dashboard, 'shiftStatus'>): ReactElement {
  const { t } = useTranslation('dashboard');
  const { icon, titleKey, messageKey } = CONTENT_BY_STATUS[shiftStatus];
  return <EmptyState isCompact icon={icon} title={t(titleKey)} message={t(messageKey)} />;
}
