import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { AppText } from './AppText';

/** A piece's code, with a badge at the end that wraps below when it does not fit. */
export function CodeHeading({ code, children }: PropsWithChildren<{ code: string }>): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText kind="code" weight="semibold" style={styles.code}>
        {code}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  code: { flexGrow: 1, flexShrink: 1 },
});
