import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, RADIUS } from '@/constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { LeftToRightView } from './LeftToRightView';

interface StepperProps {
  /** Names the counted thing for screen readers. */
  label: string;
  value: number;
  maxValue: number;
  onChange: (value: number) => void;
  /** Turns the minus button into a remove button at 1. */
  onRemove?: () => void;
}

/** Changes a count between 1 and `maxValue` without the system keyboard. */
export function Stepper({
  label,
  value,
  maxValue,
  onChange,
  onRemove,
}: StepperProps): ReactElement {
  const { t } = useTranslation();

  return (
    <LeftToRightView style={styles.stepper}>
      {onRemove && value === 1 ? (
        <IconButton
          icon="trash-outline"
          label={t('remove', { name: label })}
          color={COLORS.textSecondary}
          onPress={onRemove}
        />
      ) : (
        <IconButton
          icon="remove"
          label={t('decrease', { name: label })}
          isDisabled={value <= 1}
          onPress={() => onChange(value - 1)}
        />
      )}
      <AppText
        kind="figure"
        size="title"
        weight="bold"
        isCentered
        aria-live="polite"
        style={styles.value}
      >
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={t('increase', { name: label })}
        isDisabled={value >= maxValue}
        onPress={() => onChange(value + 1)}
      />
    </LeftToRightView>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.input,
  },
  value: { minWidth: 16 },
});
