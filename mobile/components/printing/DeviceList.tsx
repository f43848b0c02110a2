import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconCircle, ListCard, ListRow, SectionTitle } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import type { DiscoveredDevice } from '@/services/printing/types';

/** The last two bytes of a MAC address: enough to tell two printers of one model apart. */
const ID_SUFFIX_LENGTH = 5;

interface DeviceListProps {
  title: string;
  devices: DiscoveredDevice[];
  /** While this is set, no row can be pressed. */
  pairingDeviceId: string | null;
  onSelect: (device: DiscoveredDevice) => void;
}

export function DeviceList({
  title,
  devices,
  pairingDeviceId,
  onSelect,
}: DeviceListProps): ReactElement | null {
  const { t } = useTranslation('printing');
  if (devices.length === 0) return null;

  return (
    <>
      <SectionTitle title={title} />
      <ListCard>
        {devices.map((device) => {
          const isPairing = device.id === pairingDeviceId;
          const idSuffix = device.id.slice(-ID_SUFFIX_LENGTH);
          return (
            <ListRow
              key={device.id}
              title={device.name}
              subtitle={isPairing ? t('search.pairing') : t('search.deviceId', { idSuffix })}
              leading={
                device.suggestedLanguage ? (
                  <IconCircle icon="print" />
                ) : (
                  <IconCircle icon="bluetooth" tone="neutral" />
                )
              }
              trailing={isPairing ? <ActivityIndicator color={COLORS.accentText} /> : undefined}
              onPress={pairingDeviceId ? undefined : () => onSelect(device)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
