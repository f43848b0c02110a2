import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FlaggedPointRow } from '@/components/defects/FlaggedPointRow';
import { Dialog } from '@/components/ui';
import type { MeasurementEntry } from '@/store/draft/draft';

interface ImplausibleValuesDialogProps {
  points: readonly MeasurementEntry[];
  onConfirm: () => void;
  onClose: () => void;
}

export function ImplausibleValuesDialog({
  points,
  onConfirm,
  onClose,
}: ImplausibleValuesDialogProps): ReactElement {
  const { t } = useTranslation('measurement');

  return (
    <Dialog
      icon="help"
      tone="alter"
      title={t('implausible.title')}
      message={t('implausible.message', { count: points.length })}
      onClose={onClose}
      actions={[
        { label: t('implausible.correct'), onPress: onClose },
        { label: t('implausible.confirm'), variant: 'outline', onPress: onConfirm },
      ]}
    >
      <View>
        {points.map(({ spec, text }) => (
          <FlaggedPointRow key={spec.id} spec={spec} text={text} />
        ))}
      </View>
    </Dialog>
  );
}
