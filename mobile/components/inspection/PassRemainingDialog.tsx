import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Stepper } from '@/components/ui';

interface PassRemainingDialogProps {
  bundleCode: string;
  remainingCount: number;
  onConfirm: (count: number) => void;
  onClose: () => void;
}

export function PassRemainingDialog({
  bundleCode,
  remainingCount,
  onConfirm,
  onClose,
}: PassRemainingDialogProps): ReactElement {
  const { t } = useTranslation(['inspection', 'common']);
  const [chosenCount, setChosenCount] = useState(remainingCount);
  const count = Math.min(chosenCount, remainingCount);

  return (
    <Dialog
      icon="checkmark-done"
      tone="pass"
      title={t('passRemaining.title', { code: bundleCode })}
      message={t('passRemaining.message')}
      onClose={onClose}
      actions={[
        {
          label: t('passRemaining.confirm', { count }),
          variant: 'pass',
          isDisabled: count === 0,
          onPress: () => onConfirm(count),
        },
        { label: t('common:cancel'), variant: 'outline', onPress: onClose },
      ]}
    >
      <Stepper
        label={t('picker.pieces')}
        value={count}
        maxValue={remainingCount}
        onChange={setChosenCount}
      />
    </Dialog>
  );
}
