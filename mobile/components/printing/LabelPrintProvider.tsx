import { useReducer, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import { LabelDispatchContext, LabelEntriesContext } from '@/hooks/printing/useLabelQueue';
import { usePermissionRecheck } from '@/hooks/printing/usePermissionRecheck';
import { EMPTY_LABEL_QUEUE, labelQueueReducer } from '@/services/printing/labelQueue';
import { LabelQueueRunner } from './LabelQueueRunner';

/** Holds the label queue and prints it behind `children`, so that navigation never stops a job. */
export function LabelPrintProvider({ children }: PropsWithChildren): ReactElement {
  const [{ entries }, dispatch] = useReducer(labelQueueReducer, EMPTY_LABEL_QUEUE);
  usePermissionRecheck();

  return (
    <LabelDispatchContext value={dispatch}>
      <LabelEntriesContext value={entries}>
        <LabelQueueRunner />
        <View style={styles.content}>{children}</View>
      </LabelEntriesContext>
    </LabelDispatchContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, backgroundColor: COLORS.background },
});
