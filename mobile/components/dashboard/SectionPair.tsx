import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useLayout } from '@/hooks/useLayout';

/** Lays out two sections side by side on a tablet, and one above the other on a phone. */
export function SectionPair({ children }: PropsWithChildren): ReactElement {
  const { isTablet } = useLayout();
  const { gap } = useContentStyle();

  return (
    <View style={[{ gap }, isTablet && styles.row]}>
      {Children.map(
        children,
        (section) => section && <View style={[{ gap }, isTablet && styles.pane]}>{section}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  pane: { flex: 1 },
});
