import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { useInspectionFlow } from '@/contexts/InspectionFlowContext';
import { isKeyboardFocusLocked, setScanInProgress } from '@/utils/keyboardFocus';
import { ScannerTextBuffer } from '@/utils/ScannerTextBuffer';

/** Navigation, dialogs and backgrounding each drop the focus, and no one event reports them all. */
const FOCUS_POLL_INTERVAL_MS = 150;

/** Returns the props that make the input `inputRef` read a keyboard-wedge scanner while its screen is shown. */
export function useScannerInput(inputRef: RefObject<TextInput | null>): TextInputProps {
  const { submitScan } = useInspectionFlow();
  const isScreenFocused = useIsFocused();
  const [buffer] = useState(() => new ScannerTextBuffer());

  const takeFocus = useCallback(() => {
    const input = inputRef.current;
    if (input && !input.isFocused() && !isKeyboardFocusLocked()) input.focus();
  }, [inputRef]);

  useEffect(() => {
    if (!isScreenFocused) return undefined;
    takeFocus();
    const interval = setInterval(takeFocus, FOCUS_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isScreenFocused, takeFocus]);

  function submitCodes(codes: string[], remainder: string): void {
    setScanInProgress(remainder !== '');
    if (remainder === '') {
      inputRef.current?.clear();
      buffer.expectClear();
    }
    for (const code of codes) submitScan(code, 'keyboard');
  }

  return {
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    spellCheck: false,
    disableFullscreenUI: true,
    submitBehavior: 'submit',
    blurOnSubmit: false,
    showSoftInputOnFocus: false,
    onChangeText(text) {
      const { codes, remainder } = buffer.readCodes(text);
      submitCodes(codes, remainder);
    },
    onSubmitEditing: ({ nativeEvent }) => submitCodes(buffer.submitCodes(nativeEvent.text), ''),
  };
}
