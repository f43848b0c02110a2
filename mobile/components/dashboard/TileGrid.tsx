import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentStyle } from '@/hooks/useContentStyle';

/** Lays out its children in two equal columns. */
export function TileGrid({ children }: PropsWithChildren): ReactElement {
  const { gap } = useContentStyle();

  return (
    <View style={[styles.grid, { gap }]}>
      {Children.map(children, (tile) => (
        <View style={styles.cell}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexBasis: '40%', flexGrow: 1 },
});
