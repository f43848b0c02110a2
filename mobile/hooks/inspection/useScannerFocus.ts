import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { isKeyboardFocusLocked } from '@/utils/keyboardFocus';

/** Navigation, dialogs and backgrounding each drop the focus, and no one event reports them all. */
const POLL_INTERVAL_MS = 150;

/** Keeps the keyboard focus in `inputRef` while its screen is shown and no other field needs it. */
export function useScannerFocus(
  inputRef: RefObject<TextInput | null>,
): Pick<TextInputProps, 'onFocus' | 'onBlur'> {
  // `isFocused()` is also true after a `focus()` that failed because the view was not yet attached.
  const hasNativeFocus = useRef(false);

  useFocusEffect(
    useCallback(() => {
      function focusInput(): void {
        const input = inputRef.current;
        if (!input || isKeyboardFocusLocked()) return;
        if (hasNativeFocus.current && input.isFocused()) return;
        // `focus()` does nothing while `isFocused()` is true.
        input.blur();
        input.focus();
      }

      focusInput();
      const interval = setInterval(focusInput, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [inputRef]),
  );

  return {
    onFocus() {
      hasNativeFocus.current = true;
    },
    onBlur() {
      hasNativeFocus.current = false;
    },
  };
}
