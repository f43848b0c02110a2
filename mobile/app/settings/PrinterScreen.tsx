import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PairedPrinterView } from '@/components/printing/PairedPrinterView';
import { PrinterPairingView } from '@/components/printing/PrinterPairingView';
import { EmptyState, Screen, ScrollContent } from '@/components/ui';
import { useLabelPrinting } from '@/hooks/printing/useLabelPrinting';
import { useServices } from '@/hooks/useServices';

export function PrinterScreen(): ReactElement {
  const { t } = useTranslation(['printing', 'common']);
  const { openSystemSettings } = useServices();
  const { isEnabled, isAvailable, pairedPrinterName } = useLabelPrinting();

  if (isAvailable && pairedPrinterName) {
    return <PairedPrinterView printerName={pairedPrinterName} />;
  }
  if (isAvailable) return <PrinterPairingView />;

  return (
    <Screen title={t('title')}>
      <ScrollContent>
        {isEnabled ? (
          <EmptyState
            icon="bluetooth"
            title={t('denied.title')}
            message={t('denied.message')}
            action={{
              label: t('common:openSettings'),
              icon: 'settings-outline',
              onPress: () => void openSystemSettings(),
            }}
          />
        ) : (
          <EmptyState
            icon="print-outline"
            title={t('disabled.title')}
            message={t('disabled.message')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
