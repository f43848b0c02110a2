import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import type { SearchState } from '@/hooks/printing/usePrinterSearch';

/** Says why the device list is empty while no search is running. */
export function SearchEmptyState({ state }: { state: SearchState }): ReactElement {
  const { t } = useTranslation('printing');

  if (state.phase === 'failed') {
    const isBluetoothOff = state.errorCode === 'bluetoothOff';
    return (
      <EmptyState
        icon={isBluetoothOff ? 'bluetooth' : 'warning-outline'}
        title={isBluetoothOff ? t('search.bluetoothOffTitle') : t('search.failedTitle')}
        message={t(`errors.${state.errorCode}`)}
      />
    );
  }
  if (state.phase === 'finished') {
    return (
      <EmptyState
        icon="search-outline"
        title={t('search.noneFoundTitle')}
        message={t('search.noneFoundMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="print-outline"
      title={t('search.introTitle')}
      message={t('search.introMessage')}
    />
  );
}
