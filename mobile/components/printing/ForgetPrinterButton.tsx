import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '@/components/ui';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useServices } from '@/hooks/useServices';
import { forgetPrinter } from '@/store/printing/printingSlice';

export function ForgetPrinterButton({ printerName }: { printerName: string }): ReactElement {
  const { t } = useTranslation(['printing', 'common']);
  const dispatch = useAppDispatch();
  const { labelPrinter } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmForget(): void {
    void labelPrinter.disconnectPrinter();
    dispatch(forgetPrinter());
  }

  return (
    <>
      <Button
        label={t('forget.action')}
        variant="dangerOutline"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="print"
          tone="reject"
          title={t('forget.title', { name: printerName })}
          message={t('forget.message')}
          actions={[
            { label: t('forget.confirm'), variant: 'danger', onPress: confirmForget },
            {
              label: t('common:cancel'),
              variant: 'outline',
              onPress: () => setIsConfirming(false),
            },
          ]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
