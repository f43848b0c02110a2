import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Card } from './Card';
import { CardHeader } from './CardHeader';

interface SectionCardProps extends PropsWithChildren {
  title: string;
  detail?: string;
  control?: ReactNode;
  /** Grows to the height of its pane. */
  isStretched?: boolean;
}

/** A card with a title. */
export function SectionCard({
  title,
  detail,
  control,
  isStretched,
  children,
}: SectionCardProps): ReactElement {
  return (
    <Card style={[styles.card, isStretched && styles.stretchedCard]}>
      <CardHeader title={title} detail={detail}>
        {control}
      </CardHeader>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  stretchedCard: { flexGrow: 1 },
});
