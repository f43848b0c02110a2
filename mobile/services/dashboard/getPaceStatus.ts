import type { Dashboard, TargetProgress } from '@topstitch/domain';

export type PaceStatus = 'none' | 'notStarted' | 'onPace' | 'ahead' | 'behind' | 'met' | 'missed';

export function getPaceStatus(
  { paceDifference }: TargetProgress,
  shiftStatus: Dashboard['shiftStatus'],
): PaceStatus {
  if (paceDifference === null) return 'none';
  if (shiftStatus === 'ended') return paceDifference < 0 ? 'missed' : 'met';
  if (paceDifference === 0) return shiftStatus === 'upcoming' ? 'notStarted' : 'onPace';
  return paceDifference < 0 ? 'behind' : 'ahead';
}
