import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, ScrollContent, showToast, Skeleton } from '@/components/ui';
import { SINGLE_COLUMN_STYLE } from '@/constants/singleColumnStyle';
import { usePrinterErrorHandler } from '@/hooks/printing/usePrinterErrorHandler';
import { usePrinterSearch } from '@/hooks/printing/usePrinterSearch';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useServices } from '@/hooks/useServices';
import type { DiscoveredDevice } from '@/services/printing/types';
import { pairPrinter } from '@/store/printing/printingSlice';
import { DeviceList } from './DeviceList';
import { SearchEmptyState } from './SearchEmptyState';

const DEVICE_ROW_HEIGHT = 64;

export function PrinterPairingView(): ReactElement {
  const { t } = useTranslation('printing');
  const dispatch = useAppDispatch();
  const { labelPrinter } = useServices();
  const handlePrinterError = usePrinterErrorHandler();
  const { state, devices, startSearch, stopSearch } = usePrinterSearch();
  const [pairingDeviceId, setPairingDeviceId] = useState<string | null>(null);

  async function pairDevice(device: DiscoveredDevice): Promise<void> {
    // Android often fails to connect while it is scanning.
    stopSearch();
    setPairingDeviceId(device.id);
    try {
      await labelPrinter.connectPrinter(device.id);
      dispatch(pairPrinter(device));
    } catch (error) {
      const errorCode = handlePrinterError(error);
      showToast({ tone: 'reject', title: t('notPaired'), message: t(`errors.${errorCode}`) });
      setPairingDeviceId(null);
    }
  }

  const isSearching = state.phase === 'searching';
  const searchLabel = state.phase === 'idle' ? t('search.start') : t('search.again');
  const listProps = {
    pairingDeviceId,
    onSelect: (device: DiscoveredDevice) => void pairDevice(device),
  };

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={isSearching ? t('search.searching') : searchLabel}
          icon="search"
          variant={devices.length > 0 ? 'outline' : 'primary'}
          isLoading={isSearching}
          isDisabled={pairingDeviceId !== null}
          onPress={() => void startSearch()}
        />
      }
    >
      <ScrollContent contentContainerStyle={SINGLE_COLUMN_STYLE}>
        <DeviceList
          title={t('search.printers')}
          devices={devices.filter((device) => device.suggestedLanguage)}
          {...listProps}
        />
        <DeviceList
          title={t('search.otherDevices')}
          devices={devices.filter((device) => !device.suggestedLanguage)}
          {...listProps}
        />
        {isSearching && <Skeleton height={DEVICE_ROW_HEIGHT} />}
        {!isSearching && devices.length === 0 && <SearchEmptyState state={state} />}
      </ScrollContent>
    </Screen>
  );
}
