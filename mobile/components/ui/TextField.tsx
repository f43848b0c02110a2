import { useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/fonts';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useInputStyle } from '@/hooks/useInputStyle';
import { lockKeyboardFocus } from '@/utils/keyboardFocus';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label?: string;
  icon?: IconName;
  errorMessage?: string;
  trailing?: ReactNode;
  /** Makes the field white, for use directly on the gray screen background. */
  isOnBackground?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  errorMessage,
  trailing,
  isOnBackground,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputStyle = useInputStyle();
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => (isFocused ? lockKeyboardFocus() : undefined), [isFocused]);

  return (
    <View style={styles.field}>
      {label ? (
        <AppText size="label" weight="semibold">
          {label}
        </AppText>
      ) : null}
      <View
        style={[
          styles.box,
          isOnBackground && styles.whiteBox,
          isFocused && styles.focusedBox,
          Boolean(errorMessage) && styles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} color={COLORS.textSecondary} />}
        <TextInput
          aria-label={label ?? inputProps.placeholder}
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={COLORS.textSecondary}
          cursorColor={COLORS.accentText}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputStyle}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage ? (
        <AppText role="alert" aria-live="polite" size="label" color={COLORS.reject}>
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: COLORS.divider,
    backgroundColor: COLORS.input,
  },
  whiteBox: { backgroundColor: COLORS.surface },
  focusedBox: { borderColor: COLORS.accent, backgroundColor: COLORS.surface },
  invalidBox: { borderColor: COLORS.reject },
});
