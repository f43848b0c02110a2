import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, CardHeader } from '@/components/ui';
import { SPACING } from '@/constants/theme';

interface ReportCardProps extends PropsWithChildren {
  title: string;
  detail?: string;
  control?: ReactNode;
}

/** One titled section of a report. */
export function ReportCard({ title, detail, control, children }: ReportCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <CardHeader title={title} detail={detail}>
        {control}
      </CardHeader>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
