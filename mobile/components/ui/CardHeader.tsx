import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '@/constants/theme';
import { AppText } from './AppText';

interface CardHeaderProps extends PropsWithChildren {
  title: string;
  titleSize?: 'body' | 'title';
  detail?: string;
}

/** The title of a card or a list, with a detail or a control that wraps when it does not fit. */
export function CardHeader({ title, titleSize, detail, children }: CardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" size={titleSize} weight="semibold" style={styles.text}>
        {title}
      </AppText>
      {detail ? (
        <AppText size="label" color={COLORS.textSecondary} style={styles.text}>
          {detail}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
