import type { MeasurementUnit } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KEY_GAP, KeypadKey, LeftToRightView } from '@/components/ui';
import { TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useLayout } from '@/hooks/useLayout';
import { editDraft } from '@/store/draft/draftThunks';
import { enterTarget, pressKeypadKey, selectNextPoint } from '@/store/draft/measurementEdits';
import { BACKSPACE_KEY, FRACTION_KEYS, SIXTEENTH_KEY } from '@/utils/applyKeypadKey';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', BACKSPACE_KEY],
];
const MAX_ROW_HEIGHT = 88;
const INCH_KEYS = [...FRACTION_KEYS, SIXTEENTH_KEY];
const INCH_ROWS = DIGIT_ROWS.map((row, index) => [
  ...row,
  ...INCH_KEYS.slice(index * 2, index * 2 + 2),
]);

/** The app's own keypad, because a paired scanner can hide the system keyboard. */
export function MeasurementKeypad({ unit }: { unit: MeasurementUnit }): ReactElement {
  const { t } = useTranslation('measurement');
  const dispatch = useAppDispatch();
  const { isTablet, isWide, isShort } = useLayout();
  const isInch = unit === 'in';
  const rowCount = DIGIT_ROWS.length + (isInch ? 1 : 0);
  const phoneRowHeight = TOUCH_TARGET_SIZE + (isShort ? 0 : KEY_GAP);
  const rowHeight = isTablet ? MAX_ROW_HEIGHT : phoneRowHeight;
  // The large flex factor lets the keypad reach its maximum before the display above it grows.
  const size = isWide
    ? { flex: 10, maxHeight: rowCount * MAX_ROW_HEIGHT }
    : { height: rowCount * rowHeight - KEY_GAP };

  function renderKey(key: string): ReactElement {
    const onPress = (): void => dispatch(editDraft(pressKeypadKey(key)));
    if (key === BACKSPACE_KEY) {
      return (
        <KeypadKey
          key={key}
          label={t('keypad.backspace')}
          icon="backspace-outline"
          variant="digit"
          onPress={onPress}
        />
      );
    }
    return (
      <KeypadKey
        key={key}
        label={key}
        variant={INCH_KEYS.includes(key) ? 'fraction' : 'digit'}
        onPress={onPress}
      />
    );
  }

  // Inches need the side columns for fractions, so their two action keys go below the digits.
  return (
    <LeftToRightView style={[styles.keypad, size, !isInch && styles.horizontal]}>
      <View style={[styles.group, { flex: isInch ? 4.4 : 2.2 }]}>
        {(isInch ? INCH_ROWS : DIGIT_ROWS).map((row) => (
          <View key={row[0]} style={[styles.group, styles.horizontal]}>
            {row.map(renderKey)}
          </View>
        ))}
      </View>
      <View style={[styles.group, isInch && styles.horizontal]}>
        <KeypadKey
          label={t('keypad.onSpec')}
          variant="action"
          onPress={() => dispatch(editDraft(enterTarget))}
        />
        <KeypadKey
          label={t('keypad.next')}
          variant="next"
          onPress={() => dispatch(editDraft(selectNextPoint))}
        />
      </View>
    </LeftToRightView>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: KEY_GAP },
  group: { flex: 1, gap: KEY_GAP },
  horizontal: { flexDirection: 'row' },
});
