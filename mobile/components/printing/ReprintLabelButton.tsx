import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useLabelPrinting } from '@/hooks/printing/useLabelPrinting';
import type { DraftSubject } from '@/store/draft/draft';
import { findCurrentLabel } from '@/utils/buildLabelContent';

/** Prints the label of a piece that is in repair or rejected, and renders nothing for any other. */
export function ReprintLabelButton({ subject }: { subject: DraftSubject }): ReactElement | null {
  const { t } = useTranslation('repairs');
  const { isAvailable, printLabel } = useLabelPrinting();
  const content = findCurrentLabel(subject);
  if (!isAvailable || !content) return null;

  return (
    <IconButton
      icon="print-outline"
      label={t('reinspection.reprint')}
      onPress={() => printLabel(content)}
    />
  );
}
