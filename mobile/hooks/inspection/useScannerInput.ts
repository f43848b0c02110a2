import { useLayoutEffect, useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { useInspectionFlow } from '@/contexts/InspectionFlowContext';
import { setScanInProgress } from '@/utils/keyboardFocus';
import { ScannerTextBuffer } from '@/utils/ScannerTextBuffer';
import { useScannerFocus } from './useScannerFocus';

/** Returns the props that make the input `inputRef` read a keyboard-wedge scanner. */
export function useScannerInput(inputRef: RefObject<TextInput | null>): TextInputProps {
  const { submitScan } = useInspectionFlow();
  const focusProps = useScannerFocus(inputRef);
  const [buffer] = useState(() => new ScannerTextBuffer());
  // Zero while the field holds part of a code.
  const [clearRequestCount, setClearRequestCount] = useState(0);

  // The native view ignores `clear()` until the input has rendered its latest change event.
  useLayoutEffect(() => {
    if (clearRequestCount === 0) return;
    inputRef.current?.clear();
    buffer.expectClear();
  }, [buffer, clearRequestCount, inputRef]);

  function submitCodes(codes: string[], remainder: string): void {
    setScanInProgress(remainder !== '');
    setClearRequestCount((count) => (remainder === '' ? count + 1 : 0));
    for (const code of codes) submitScan(code, 'keyboard');
  }

  return {
    ...focusProps,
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
