import {
  garmentSideSchema,
  sumDefectCounts,
  type GarmentSide,
  type Style,
} from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { MarkerCount } from './GarmentMap';

interface GarmentSideControlProps {
  garmentStyle: Style;
  side: GarmentSide;
  counts: readonly MarkerCount[];
  onChange: (side: GarmentSide) => void;
}

/** Switches between front and back, and shows the defect count of the side that is hidden. */
export function GarmentSideControl({
  garmentStyle,
  side,
  counts,
  onChange,
}: GarmentSideControlProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatCount, joinDetails } = useFormatters();
  if (!garmentStyle.backImageUrl) return null;

  const options = garmentSideSchema.options.map((value) => {
    const markerIds = garmentStyle.markers
      .filter((marker) => marker.side === value)
      .map((marker) => marker.id);
    const count = sumDefectCounts(
      counts.filter(({ markerId }) => markerId && markerIds.includes(markerId)),
    );
    return {
      value,
      label: joinDetails(t(`garment.${value}`), value !== side && count > 0 && formatCount(count)),
    };
  });

  return <SegmentedControl options={options} value={side} onChange={onChange} />;
}
