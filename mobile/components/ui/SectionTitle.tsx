import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '@/constants/theme';
import { AppText } from './AppText';

/** The gray label above a group of cards. */
export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText
      role="heading"
      size="label"
      weight="semibold"
      color={COLORS.textSecondary}
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.xs },
});
