import { useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useScannerInput } from '@/hooks/inspection/useScannerInput';

/** Holds the keyboard focus, so that a scanner's Enter submits a code and never presses a button. */
export function HiddenScannerInput(): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const inputProps = useScannerInput(inputRef);
  return (
    <TextInput
      ref={inputRef}
      testID="scanner-input"
      aria-hidden
      caretHidden
      style={styles.input}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // Android does not focus a view of size zero.
  input: { position: 'absolute', top: 0, width: 1, height: 1, padding: 0, opacity: 0 },
});
