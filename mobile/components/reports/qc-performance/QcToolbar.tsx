import type { ReportFilters } from '@topstitch/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { ExportButton } from '../export/ExportButton';

interface QcToolbarProps {
  filters: ReportFilters;
  filterChips: ReactNode;
}

export function QcToolbar({ filters, filterChips }: QcToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      <View style={styles.chips}>{filterChips}</View>
      <ExportButton report="qc-performance" filters={filters} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
