import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Skeleton } from '@/components/ui';
import { SPACING } from '@/constants/theme';

const ROW_COUNT = 7;

export function SummarySkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Skeleton key={index} height={24} style={styles.row} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: SPACING.xl, overflow: 'hidden' },
  row: { borderRadius: SPACING.sm },
});
