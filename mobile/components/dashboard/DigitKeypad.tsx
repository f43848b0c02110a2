import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KEY_GAP, KeypadKey, LeftToRightView } from '@/components/ui';
import { TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

const DIGIT_KEYS = [...'123456789', '00', '0'];

interface DigitKeypadProps {
  onDigits: (digits: string) => void;
  onBackspace: () => void;
}

/** Enters a whole number even while a paired scanner hides the system keyboard. */
export function DigitKeypad({ onDigits, onBackspace }: DigitKeypadProps): ReactElement {
  const { t } = useTranslation('measurement');
  const { isLandscapePhone } = useLayout();
  const cellStyle = [styles.cell, isLandscapePhone && styles.sixColumnCell];

  return (
    <LeftToRightView style={styles.keypad}>
      {DIGIT_KEYS.map((digits) => (
        <View key={digits} style={cellStyle}>
          <KeypadKey variant="digit" label={digits} onPress={() => onDigits(digits)} />
        </View>
      ))}
      <View style={cellStyle}>
        <KeypadKey
          variant="digit"
          icon="backspace-outline"
          label={t('keypad.backspace')}
          onPress={onBackspace}
        />
      </View>
    </LeftToRightView>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', flexWrap: 'wrap', gap: KEY_GAP },
  // A key's hit slop covers the gap.
  cell: { flexBasis: '30%', flexGrow: 1, height: TOUCH_TARGET_SIZE - KEY_GAP },
  sixColumnCell: { flexBasis: '15%' },
});
