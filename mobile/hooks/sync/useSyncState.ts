import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import { selectSyncStateName, type SyncStateName } from '@/store/sync/syncSlice';
import { useAppSelector } from '../useAppSelector';

interface SyncAppearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<SyncStateName, SyncAppearance> = {
  synced: { icon: 'cloud-done', tone: 'pass' },
  uploading: { icon: 'cloud-upload', tone: 'pass' },
  downloading: { icon: 'cloud-download', tone: 'neutral' },
  offline: { icon: 'cloud-offline', tone: 'alter' },
  needsPassword: { icon: 'lock-closed', tone: 'alter' },
  serverProblem: { icon: 'warning', tone: 'alter' },
  deviceProblem: { icon: 'warning', tone: 'reject' },
  failed: { icon: 'alert-circle', tone: 'reject' },
};

export function useSyncState(): SyncAppearance & { name: SyncStateName } {
  const name = useAppSelector(selectSyncStateName);
  return { name, ...APPEARANCES[name] };
}
