import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/ui';
import { useCurrentProductionDate } from '@/hooks/reports/useCurrentProductionDate';
import { usePeriodFormatters } from '@/hooks/reports/usePeriodFormatters';
import {
  DATE_PRESETS,
  resolvePeriod,
  type DatePreset,
  type ReportSelection,
} from '@/services/reports/reportSelection';

export interface PeriodPickerProps {
  period: ReportSelection['period'];
  onSelect: (period: ReportSelection['period']) => void;
  onClose: () => void;
}

export function PeriodSheet({
  period,
  onSelect,
  onClose,
  onOpenCalendar,
}: PeriodPickerProps & { onOpenCalendar: () => void }): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { formatRange } = usePeriodFormatters();
  const today = useCurrentProductionDate();
  const isPreset = typeof period === 'string';
  const presetOptions = DATE_PRESETS.map((preset) => ({
    value: preset,
    label: t(`period.${preset}`),
    detail: formatRange(resolvePeriod(preset, today)),
  }));
  const customDetail = isPreset ? undefined : formatRange(period);

  return (
    <OptionSheet<DatePreset | 'custom'>
      title={t('common:fields.date')}
      options={[
        ...presetOptions,
        { value: 'custom', label: t('period.custom'), detail: customDetail },
      ]}
      value={isPreset ? period : 'custom'}
      onSelect={(value) => (value === 'custom' ? onOpenCalendar() : onSelect(value))}
      onClose={onClose}
    />
  );
}
