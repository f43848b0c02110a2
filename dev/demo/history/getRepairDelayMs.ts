import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { SeededRandom } from '../SeededRandom';
import type { LineProfile, LocatedDefect } from './lineProfiles';

const MEDIAN_REPAIR_MINUTES = 35;

/** Returns the time from a piece's alter to its reinspection. It is deterministic. */
export function getRepairDelayMs(
  pieceCode: string,
  { backlog }: LineProfile,
  { defectName, markerLabel }: LocatedDefect,
): number {
  const random = new SeededRandom(`${pieceCode}/repair-delay`);
  if (defectName === backlog?.defectName && markerLabel === backlog.markerLabel) {
    return random.nextFloat(23, 27) * millisecondsInHour;
  }
  // A collar is detached and sewn on again, which takes longer than other repairs.
  if (markerLabel === 'Collar') return random.nextFloat(1, 2) * millisecondsInHour;
  return MEDIAN_REPAIR_MINUTES * Math.exp(random.nextGaussian(0, 0.6)) * millisecondsInMinute;
}
