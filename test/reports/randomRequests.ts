import type { Defect } from '@topstitch/domain';
import fc from 'fast-check';
import type { RandomFactory } from './randomFactory';
import { OPERATIONS, PRODUCTION_DATES } from './recordArbitraries';
import type { ReplayedInspection } from './replayRecords';

interface ReportRequest {
  role: keyof RandomFactory['clients'];
  query: { startDate: string; endDate: string } & Partial<Record<string, string>>;
}

interface RequestSelection {
  current: ReplayedInspection[];
  previous: ReplayedInspection[];
  unresolved: ReplayedInspection[];
  isOfChosenType: (defect: Defect) => boolean;
}

export function buildRequestArbitrary({
  factory,
  specs,
}: RandomFactory): fc.Arbitrary<ReportRequest> {
  const pickId = (rows: { id: string }[]): fc.Arbitrary<string> =>
    fc.constantFrom(...rows.map((row) => row.id));
  const filterArbitrary = fc.oneof(
    fc.record({ floorId: pickId(factory.floors) }),
    fc.record({ lineId: pickId(factory.lines.slice(0, 2)) }),
    fc.record({ shiftId: pickId([factory.dayShift, factory.nightShift]) }),
    fc.record({ styleId: fc.constantFrom(...specs.map((spec) => spec.styleId)) }),
    fc.record({ operation: fc.constantFrom(...OPERATIONS) }),
    fc.record({ type: fc.constantFrom('inline', 'endline') }),
    fc.record({ defectTypeId: pickId(factory.defectTypes) }),
  );
  const dateArbitrary = fc.constantFrom(...PRODUCTION_DATES);

  return fc
    .record({
      role: fc.constantFrom('supervisor', 'manager'),
      range: fc
        .record({ startDate: dateArbitrary, endDate: dateArbitrary })
        .filter((range) => range.startDate <= range.endDate),
      filters: fc.array(filterArbitrary, { maxLength: 3 }),
      sort: fc.constantFrom('age', 'size'),
    })
    .map(({ role, range, filters, sort }) => ({
      role,
      query: Object.assign({ ...range, sort, limit: '7' }, ...filters),
    }));
}

/** Applies the request's role and filters to the replayed inspections. */
export function selectInspections(
  { factory, inspections }: RandomFactory,
  { role, query }: ReportRequest,
): RequestSelection {
  const { startDate, endDate, defectTypeId } = query;
  const dayCount = PRODUCTION_DATES.indexOf(endDate) - PRODUCTION_DATES.indexOf(startDate) + 1;
  const previousDates = PRODUCTION_DATES.filter((date) => date < startDate).slice(-dayCount);
  const matching = inspections.filter(
    ({ lineId, shiftId, styleId, operation, type, productionDate }) => {
      const floorId = factory.lines.find((line) => line.id === lineId)?.floorId;
      const fields = Object.entries({ floorId, lineId, shiftId, styleId, operation, type });
      const isPermitted = role === 'manager' || factory.supervisor.lineIds.includes(lineId);
      return (
        isPermitted &&
        productionDate <= endDate &&
        fields.every(([field, value]) => !query[field] || query[field] === value)
      );
    },
  );

  return {
    current: matching.filter(({ productionDate }) => productionDate >= startDate),
    previous: matching.filter(({ productionDate }) => previousDates.includes(productionDate)),
    unresolved: matching.filter(({ ticket }) => ticket && !ticket.reinspection),
    isOfChosenType: (defect) => !defectTypeId || defect.defectTypeId === defectTypeId,
  };
}
