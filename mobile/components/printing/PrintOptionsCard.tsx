import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle, ListCard, ListRow, OptionSheet, SwitchRow } from '@/components/ui';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import {
  LABEL_SIZE_IDS,
  LABEL_SIZES,
  type LabelSizeId,
} from '@/services/printing/label/labelSizes';
import { PRINTER_LANGUAGES, type PrinterLanguage } from '@/services/printing/types';
import { selectPrinting, setPrintOptions } from '@/store/printing/printingSlice';

const LANGUAGE_NAMES: Record<PrinterLanguage, string> = {
  zpl: 'ZPL',
  tspl: 'TSPL',
  escpos: 'ESC/POS',
};

export function PrintOptionsCard(): ReactElement {
  const { t } = useTranslation('printing');
  const dispatch = useAppDispatch();
  const { language, labelSizeId, printsAutomatically } = useAppSelector(selectPrinting);
  const [openSheet, setOpenSheet] = useState<'labelSize' | 'language' | null>(null);
  const formatSize = (sizeId: LabelSizeId): string => t('options.sizeValue', LABEL_SIZES[sizeId]);

  return (
    <>
      <ListCard>
        <ListRow
          title={t('options.labelSize')}
          subtitle={formatSize(labelSizeId)}
          leading={<IconCircle icon="resize" />}
          onPress={() => setOpenSheet('labelSize')}
        />
        <ListRow
          title={t('options.language')}
          subtitle={LANGUAGE_NAMES[language]}
          leading={<IconCircle icon="code-slash" />}
          onPress={() => setOpenSheet('language')}
        />
        <SwitchRow
          title={t('options.automatic')}
          subtitle={t('options.automaticDetail')}
          leading={<IconCircle icon="flash" />}
          isOn={printsAutomatically}
          onChange={(isOn) => dispatch(setPrintOptions({ printsAutomatically: isOn }))}
        />
      </ListCard>
      {openSheet === 'labelSize' && (
        <OptionSheet
          title={t('options.labelSize')}
          options={LABEL_SIZE_IDS.map((value) => ({ value, label: formatSize(value) }))}
          value={labelSizeId}
          onSelect={(value) => dispatch(setPrintOptions({ labelSizeId: value }))}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'language' && (
        <OptionSheet
          title={t('options.language')}
          options={PRINTER_LANGUAGES.map((value) => ({
            value,
            label: LANGUAGE_NAMES[value],
            detail: t(`options.languageDetails.${value}`),
          }))}
          value={language}
          onSelect={(value) => dispatch(setPrintOptions({ language: value }))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
