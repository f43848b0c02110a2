import { HOUR_MS } from '@topstitch/domain';
import type { ReactElement } from 'react';
import type { Tone } from '@/constants/theme';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormatters } from '@/hooks/useFormatters';
import { Badge } from './Badge';

/** From this age on, the label omits the minutes. */
const WHOLE_HOURS_MIN_AGE_MS = 3 * HOUR_MS;

function getAgeTone(ageMs: number): Tone {
  if (ageMs >= 2 * HOUR_MS) return 'reject';
  return ageMs >= HOUR_MS ? 'alter' : 'neutral';
}

/** Shows the time since the ISO timestamp `since`: amber after one hour, red after two. */
export function AgeBadge({ since }: { since: string }): ReactElement {
  const { formatDuration } = useFormatters();
  const ageMs = useCurrentTimeMs() - Date.parse(since);
  const displayedMs = ageMs < WHOLE_HOURS_MIN_AGE_MS ? ageMs : ageMs - (ageMs % HOUR_MS);
  return <Badge icon="time-outline" label={formatDuration(displayedMs)} tone={getAgeTone(ageMs)} />;
}
