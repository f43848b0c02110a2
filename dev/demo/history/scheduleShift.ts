import {
  parseTimeOfDayMs,
  type InspectionResult,
  type InspectionType,
  type Shift,
  type ShiftOccurrence,
} from '@topstitch/domain';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { splitIntoChunks } from '../../splitIntoChunks';
import { SeededRandom } from '../SeededRandom';
import type { LineProfile, LocatedDefect, ShiftName } from './lineProfiles';

/** Day 0 of the bundle codes, and the date from which the targets apply. */
export const FIRST_PRODUCTION_DATE = '2025-01-01';
export const BUNDLE_QUANTITY = 20;
export const END_LINE_OPERATION = 'Final check';

/** Output is drawn per interval. Shift and break times are multiples of it. */
const OUTPUT_INTERVAL_MS = millisecondsInHour / 2;
const INLINE_SAMPLE_INTERVAL = 12;
const BUNDLES_PER_GROUP = 10;
const FIRST_SEQUENCE_NUMBERS = {
  Day: { endline: 0, inline: 40 },
  Night: { endline: 50, inline: 90 },
};

export interface HistoryBundle {
  code: string;
  line: LineProfile;
  color: string;
  size: string;
  groupCode: string;
  operation: string;
}

export interface ScheduledInspection {
  bundle: HistoryBundle;
  pieceNumber: number;
  shiftName: ShiftName;
  type: InspectionType;
  timeMs: number;
  /** Replaces the random result and, with `defect`, the random first defect. */
  fixedOutcome?: { result: InspectionResult; defect?: LocatedDefect };
}

interface LineShift {
  line: LineProfile;
  shiftName: ShiftName;
  shift: Shift;
  occurrence: ShiftOccurrence;
}

function listWorkIntervalStarts({ shift, occurrence: { startMs, endMs } }: LineShift): number[] {
  const getTimeMs = (timeOfDay: string | null): number => {
    const offsetMs = parseTimeOfDayMs(timeOfDay ?? shift.start) - parseTimeOfDayMs(shift.start);
    return startMs + ((offsetMs + millisecondsInDay) % millisecondsInDay);
  };
  const length = (endMs - startMs) / OUTPUT_INTERVAL_MS;
  return Array.from({ length }, (_, index) => startMs + index * OUTPUT_INTERVAL_MS).filter(
    (timeMs) => timeMs < getTimeMs(shift.breakStart) || timeMs >= getTimeMs(shift.breakEnd),
  );
}

/** Returns the time of each end-line inspection, at a rate near the target after a slow start. */
function listInspectionTimes(lineShift: LineShift, random: SeededRandom): number[] {
  const intervalStarts = listWorkIntervalStarts(lineShift);
  const targetCount = lineShift.line.targetPieces[lineShift.shiftName] / intervalStarts.length;
  const shiftEfficiency = random.nextFloat(0.9, 1.04);

  return intervalStarts.flatMap((startMs, intervalIndex) => {
    const efficiency = shiftEfficiency * (intervalIndex === 0 ? 0.7 : random.nextFloat(0.86, 1.14));
    const length = Math.round(targetCount * efficiency);
    return Array.from({ length }, (_, index) =>
      Math.floor(startMs + ((index + random.nextFloat(0.2, 0.8)) / length) * OUTPUT_INTERVAL_MS),
    );
  });
}

/** The code joins the day number, the line number and the bundle's sequence number in the day. */
function createBundle(lineShift: LineShift, type: InspectionType, index: number): HistoryBundle {
  const { line, shiftName, occurrence } = lineShift;
  const { colors, sizes, inlineOperations } = line.style;
  const dayNumber =
    (Date.parse(occurrence.productionDate) - Date.parse(FIRST_PRODUCTION_DATE)) / millisecondsInDay;
  const sequenceNumber = FIRST_SEQUENCE_NUMBERS[shiftName][type] + index;
  const code = `B${dayNumber}${line.lineNumber}${String(sequenceNumber).padStart(2, '0')}`;
  const groupCode = `G-${line.lineNumber}${Math.floor(sequenceNumber / BUNDLES_PER_GROUP)}`;
  const random = new SeededRandom(code);

  return {
    code,
    line,
    groupCode,
    color: new SeededRandom(`${dayNumber}/${groupCode}`).pickItem(colors),
    size: random.pickItem(sizes),
    operation: type === 'inline' ? random.pickItem(inlineOperations) : END_LINE_OPERATION,
  };
}

/** Assigns consecutive pieces of consecutive bundles to `times`. */
function assignPieces(
  lineShift: LineShift,
  type: InspectionType,
  times: number[],
): ScheduledInspection[] {
  const { shiftName } = lineShift;
  return splitIntoChunks(times, BUNDLE_QUANTITY).flatMap((bundleTimes, bundleIndex) => {
    const bundle = createBundle(lineShift, type, bundleIndex);
    return bundleTimes.map((timeMs, index) => ({
      bundle,
      pieceNumber: index + 1,
      shiftName,
      type,
      timeMs,
    }));
  });
}

/** Returns the inspections of one whole shift on one line. Equal arguments give equal results. */
export function scheduleShift(lineShift: LineShift): ScheduledInspection[] {
  const { line, shiftName, occurrence } = lineShift;
  const random = new SeededRandom(`${line.lineNumber}/${shiftName}/${occurrence.productionDate}`);
  const times = listInspectionTimes(lineShift, random);
  const inlineTimes = times.filter((_, index) => index % INLINE_SAMPLE_INTERVAL === 0);

  const endLineInspections = assignPieces(lineShift, 'endline', times);
  for (let count = 0; count < (line.backlog?.piecesPerShift ?? 0); count++) {
    random.pickItem(endLineInspections).fixedOutcome = { result: 'altered', defect: line.backlog };
  }
  return [...endLineInspections, ...assignPieces(lineShift, 'inline', inlineTimes)];
}
