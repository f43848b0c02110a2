import type { Dashboard, TargetProgress } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { getPaceStatus, type PaceStatus } from '@/services/dashboard/getPaceStatus';

const APPEARANCES: Record<PaceStatus, { tone: Tone; icon?: IconName }> = {
  none: { tone: 'neutral' },
  notStarted: { tone: 'neutral', icon: 'time-outline' },
  onPace: { tone: 'pass', icon: 'checkmark' },
  ahead: { tone: 'pass', icon: 'arrow-up' },
  behind: { tone: 'alter', icon: 'arrow-down' },
  met: { tone: 'pass', icon: 'checkmark' },
  missed: { tone: 'alter', icon: 'arrow-down' },
};

interface PaceBadgeProps {
  progress: TargetProgress;
  shiftStatus: Dashboard['shiftStatus'];
}

export function PaceBadge({ progress, shiftStatus }: PaceBadgeProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const value = useFormatters().formatCount(Math.abs(progress.paceDifference ?? 0));
  const status = getPaceStatus(progress, shiftStatus);
  return <Badge label={t(`pace.${status}`, { value })} {...APPEARANCES[status]} />;
}
