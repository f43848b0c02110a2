import type { Defect, Marker } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';

interface MarkerListSheetProps {
  markers: readonly Marker[];
  markerId?: Defect['markerId'];
  onSelect: (markerId: string | null) => void;
  onClose: () => void;
}

/** The markers by name, for screen readers and for styles with no image. */
export function MarkerListSheet({
  markers,
  markerId,
  onSelect,
  onClose,
}: MarkerListSheetProps): ReactElement {
  const { t } = useTranslation(['defects', 'common']);
  const { formatName } = useFormatters();
  const options = [
    ...markers.map((marker) => ({
      value: marker.id,
      label: formatName(marker),
      detail: t(`common:garment.${marker.side}`),
    })),
    { value: null, label: t('noLocation') },
  ];

  return (
    <OptionSheet
      title={t('locationSheetTitle')}
      options={options}
      value={markerId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
