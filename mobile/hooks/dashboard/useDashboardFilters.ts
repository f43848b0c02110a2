import { getShiftOccurrence, isShiftRunning, type Line, type Shift } from '@topstitch/domain';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useCatalog } from '@/hooks/useCatalog';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useUser } from '@/hooks/useUser';
import { useWorkContext } from '@/hooks/useWorkContext';
import { selectUtcOffsetMinutes } from '@/store/catalog/catalogSlice';
import { saveDashboardFilters, type DashboardFilters } from '@/store/dashboard/dashboardSlice';
import { selectActiveShifts, selectUserLines } from '@/store/settings/settingsSelectors';

export interface DashboardFilterControl {
  filters: DashboardFilters;
  defaultFilters: DashboardFilters;
  lines: Line[];
  shifts: Shift[];
  changeFilters: (changes: Partial<DashboardFilters>) => void;
}

/** Returns the shift that is running or, between shifts, the one that ended last. */
function findCurrentShift(
  shifts: Shift[],
  timeMs: number,
  utcOffsetMinutes: number,
): Shift | undefined {
  const getEndMs = (shift: Shift): number =>
    getShiftOccurrence(shift, timeMs, utcOffsetMinutes).endMs;
  const endedShifts = shifts
    .filter((shift) => getEndMs(shift) <= timeMs)
    .sort((first, second) => getEndMs(second) - getEndMs(first));
  return shifts.find((shift) => isShiftRunning(shift, timeMs, utcOffsetMinutes)) ?? endedShifts[0];
}

/** A supervisor starts from their choices on Home, and a manager from the whole factory. */
function useDefaultFilters(shifts: Shift[]): DashboardFilters {
  const user = useUser();
  const { lineId, shiftId, type } = useWorkContext();
  const currentShift = findCurrentShift(
    shifts,
    useCurrentTimeMs(),
    useAppSelector(selectUtcOffsetMinutes),
  );

  if (user.role !== 'manager') return { lineId, shiftId, type };
  return { lineId: null, shiftId: currentShift?.id ?? shiftId, type };
}

/** A choice lasts until the user's defaults change or the admin withdraws one of its values. */
export function useDashboardFilters(): DashboardFilterControl {
  const dispatch = useAppDispatch();
  const user = useUser();
  const catalog = useCatalog();
  const userLines = useAppSelector(selectUserLines);
  const shifts = useAppSelector(selectActiveShifts);
  const selection = useAppSelector((state) => state.dashboard.selectionsByUserId[user.id]);
  const defaultFilters = useDefaultFilters(shifts);
  const defaultsKey = JSON.stringify(defaultFilters);
  const lines =
    user.role === 'manager' ? catalog.lines.filter((line) => !line.isArchived) : userLines;

  const isAvailable = ({ lineId, shiftId, type }: DashboardFilters): boolean =>
    (lineId === null || lines.some((line) => line.id === lineId)) &&
    shifts.some((shift) => shift.id === shiftId) &&
    catalog.factory.inspectionTypes.includes(type);
  const filters =
    selection?.defaultsKey === defaultsKey && isAvailable(selection.filters)
      ? selection.filters
      : defaultFilters;

  return {
    filters,
    defaultFilters,
    lines,
    shifts,
    changeFilters(changes) {
      dispatch(
        saveDashboardFilters({ userId: user.id, defaultsKey, filters: { ...filters, ...changes } }),
      );
    },
  };
}
