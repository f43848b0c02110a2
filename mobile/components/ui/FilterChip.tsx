import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';

interface FilterChipProps {
  /** The filter's name, which only screen readers get. */
  title: string;
  valueLabel: string;
  isActive?: boolean;
  onPress: () => void;
}

/** Shows a filter's value. `onPress` opens the sheet that changes it. */
export function FilterChip({
  title,
  valueLabel,
  isActive,
  onPress,
}: FilterChipProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Chip
      label={valueLabel}
      variant={isActive ? 'active' : 'default'}
      trailingIcon="chevron-down"
      accessibilityLabel={t('filterValue', { field: title, value: valueLabel })}
      onPress={onPress}
    />
  );
}
