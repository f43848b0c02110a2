import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useLayout } from '@/hooks/useLayout';

/** Lays out two sections side by side on a wide screen, and otherwise one above the other. */
export function SectionPair({ children }: PropsWithChildren): ReactElement {
  const { isWide } = useLayout();
  const { gap } = useContentStyle();

  return (
    <View style={[{ gap }, isWide && styles.row]}>
      {Children.map(
        children,
        (section) => section && <View style={[{ gap }, isWide && styles.pane]}>{section}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  pane: { flex: 1 },
});
