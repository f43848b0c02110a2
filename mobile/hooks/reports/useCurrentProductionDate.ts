import { useAppSelector } from '@/hooks/useAppSelector';
import { useCatalog } from '@/hooks/useCatalog';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { getCurrentProductionDate } from '@/services/reports/reportSelection';
import { selectUtcOffsetMinutes } from '@/store/catalog/catalogSlice';

export function useCurrentProductionDate(): string {
  const utcOffsetMinutes = useAppSelector(selectUtcOffsetMinutes);
  return getCurrentProductionDate(useCatalog().shifts, useCurrentTimeMs(), utcOffsetMinutes);
}
