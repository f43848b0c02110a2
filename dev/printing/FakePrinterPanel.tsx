import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { DotMatrixImage } from '@/components/printing/DotMatrixImage';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import type { PrinterErrorCode } from '@/services/printing/PrinterError';
import type { FakeLabelPrinter } from './FakeLabelPrinter';
import { isBlackDot } from './isBlackDot';

const FAILURE_OPTIONS: { failure: PrinterErrorCode | null; label: string }[] = [
  { failure: null, label: 'Working' },
  { failure: 'paperOut', label: 'Paper out' },
  { failure: 'unreachable', label: 'Out of range' },
  { failure: 'connectionLost', label: 'Drops mid-label' },
  { failure: 'bluetoothOff', label: 'Bluetooth off' },
  { failure: 'permissionDenied', label: 'Permission denied' },
];

/** A strip below the app that shows the last label received and sets the printer's failure. */
export function FakePrinterPanel({ printer }: { printer: FakeLabelPrinter }): ReactElement | null {
  const { connectedPrinterId, printedJobs, failure } = useSyncExternalStore(
    printer.subscribeToState,
    printer.getState,
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const bitmap = printedJobs.at(-1)?.bitmap;

  // It stays visible while a failure is set, which would otherwise prevent pairing again.
  if (connectedPrinterId === null && failure === null) return null;

  return (
    <View style={styles.panel}>
      <Pressable
        role="button"
        aria-label="Fake printer"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.bar}
      >
        <Text style={styles.text}>{`Fake printer · ${printedJobs.length} received`}</Text>
        <Text style={styles.text}>{isExpanded ? 'Hide' : 'Show'}</Text>
      </Pressable>
      {isExpanded && bitmap && (
        <View
          role="img"
          aria-label="Received label"
          style={[styles.label, { width: bitmap.width, aspectRatio: bitmap.width / bitmap.height }]}
        >
          <DotMatrixImage
            width={bitmap.width}
            height={bitmap.height}
            isBlack={(x, y) => isBlackDot(bitmap, x, y)}
          />
        </View>
      )}
      {isExpanded && (
        <ScrollView horizontal contentContainerStyle={styles.options}>
          {FAILURE_OPTIONS.map((option) => (
            <Pressable
              key={option.label}
              role="radio"
              aria-checked={option.failure === failure}
              onPress={() => printer.setFailure(option.failure)}
              style={[styles.option, option.failure === failure && styles.selectedOption]}
            >
              <Text style={styles.text}>{option.label}</Text>
            </Pressable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: initialWindowMetrics?.insets.bottom, backgroundColor: COLORS.navyDeep },
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { color: COLORS.textOnDark, fontSize: 12 },
  label: { maxWidth: '100%', alignSelf: 'center', backgroundColor: COLORS.surface },
  options: { gap: SPACING.sm, padding: SPACING.sm },
  option: { padding: SPACING.md, borderRadius: RADIUS.pill, backgroundColor: COLORS.navyRaised },
  selectedOption: { backgroundColor: COLORS.accentText },
});
