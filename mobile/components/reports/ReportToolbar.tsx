import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';

/** A report's chips, which wrap, with `action` at the end of their first row. */
export function ReportToolbar({
  action,
  children,
}: PropsWithChildren<{ action: ReactNode }>): ReactElement {
  return (
    <View style={styles.toolbar}>
      <View style={styles.chips}>{children}</View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
