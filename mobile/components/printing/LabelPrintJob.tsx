import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useLabelLayout } from '@/hooks/printing/useLabelLayout';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useServices } from '@/hooks/useServices';
import { createLabelBitmap } from '@/services/printing/label/labelBitmap';
import type { LabelText } from '@/services/printing/label/labelContent';
import { PrinterError } from '@/services/printing/PrinterError';
import { selectPrinting } from '@/store/printing/printingSlice';
import { LabelView } from './LabelView';

interface LabelPrintJobProps {
  text: LabelText;
  onPrinted: () => void;
  onError: (error: unknown) => void;
}

/**
 * On mount, draws one label at one screen pixel a dot, captures it and prints it. The view is
 * covered rather than transparent or off screen, because iOS may capture such a view as blank.
 */
export function LabelPrintJob({ text, onPrinted, onError }: LabelPrintJobProps): ReactElement {
  const { labelPrinter, captureView } = useServices();
  const { pairedPrinter, language } = useAppSelector(selectPrinting);
  const layout = useLabelLayout(text.code);
  const viewRef = useRef<View>(null);

  const printView = useEffectEvent(async (view: View, signal: AbortSignal) => {
    try {
      if (!pairedPrinter) throw new PrinterError('unreachable');
      const bitmap = createLabelBitmap(await captureView(view), layout);
      if (signal.aborted) return;
      await labelPrinter.printLabel({ printerId: pairedPrinter.id, language, bitmap });
      onPrinted();
    } catch (error) {
      if (!signal.aborted) onError(error);
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    if (viewRef.current) void printView(viewRef.current, controller.signal);
    return () => controller.abort();
  }, []);

  const pointsPerDot = 1 / PixelRatio.get();
  const frameSize = { width: layout.width * pointsPerDot, height: layout.height * pointsPerDot };

  return (
    <View
      ref={viewRef}
      testID="print-job"
      collapsable={false}
      aria-hidden
      style={[styles.frame, frameSize]}
    >
      <LabelView text={text} layout={layout} pointsPerDot={pointsPerDot} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, start: 0, pointerEvents: 'none' },
});
