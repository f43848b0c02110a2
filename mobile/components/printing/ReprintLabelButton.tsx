import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useLabelPrinting } from '@/hooks/printing/useLabelPrinting';
import type { LabelContent } from '@/services/printing/label/labelContent';

export function ReprintLabelButton({ content }: { content: LabelContent }): ReactElement | null {
  const { t } = useTranslation('repairs');
  const { isAvailable, printLabel } = useLabelPrinting();
  if (!isAvailable) return null;

  return (
    <IconButton
      icon="print-outline"
      label={t('reinspection.reprint')}
      onPress={() => printLabel(content)}
    />
  );
}
