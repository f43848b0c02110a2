import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';

interface ListHeadingProps {
  title: string;
  detail?: string;
}

export function ListHeading({ title, detail }: ListHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" size="title" weight="bold">
        {title}
      </AppText>
      {detail ? (
        <AppText size="label" color={COLORS.textSecondary}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
