import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, TextInput, View } from 'react-native';
import { Icon, IconButton } from '@/components/ui';
import { MAX_FONT_SCALE } from '@/constants/fonts';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useScannerInput } from '@/hooks/inspection/useScannerInput';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useInputStyle } from '@/hooks/useInputStyle';
import { selectHasDraft } from '@/store/draft/draftSlice';

/** The field for scanners and typed codes. The system keyboard opens only on request. */
export function ScanField(): ReactElement {
  const { t } = useTranslation('scan');
  const inputRef = useRef<TextInput>(null);
  const inputProps = useScannerInput(inputRef);
  const inputStyle = useInputStyle();
  const hasDraft = useAppSelector(selectHasDraft);
  const [isKeyboardShown, setIsKeyboardShown] = useState(false);
  if (hasDraft && isKeyboardShown) setIsKeyboardShown(false);

  // Android applies `showSoftInputOnFocus` at the next focus, which follows each blur.
  useEffect(() => {
    if (!isKeyboardShown) return undefined;
    const input = inputRef.current;
    if (Platform.OS === 'android') input?.blur();
    const subscription = Keyboard.addListener('keyboardDidHide', () => setIsKeyboardShown(false));
    return () => {
      subscription.remove();
      input?.blur();
    };
  }, [isKeyboardShown]);

  return (
    <View style={styles.field}>
      <Icon name="barcode-outline" color={COLORS.textSecondary} />
      <TextInput
        {...inputProps}
        ref={inputRef}
        testID="scanner-input"
        aria-label={t('field.placeholder')}
        placeholder={t('field.placeholder')}
        placeholderTextColor={COLORS.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        returnKeyType="go"
        showSoftInputOnFocus={isKeyboardShown}
        onPress={() => setIsKeyboardShown(true)}
        onSubmitEditing={(event) => {
          inputProps.onSubmitEditing?.(event);
          setIsKeyboardShown(false);
        }}
        style={inputStyle}
      />
      <IconButton
        icon={isKeyboardShown ? 'chevron-down' : 'keypad-outline'}
        label={isKeyboardShown ? t('field.hideKeyboard') : t('field.showKeyboard')}
        color={COLORS.textSecondary}
        onPress={() => setIsKeyboardShown(!isKeyboardShown)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: COLORS.accent,
    backgroundColor: COLORS.surface,
  },
});
