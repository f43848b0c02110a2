import { Children, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentStyle } from '@/hooks/useContentStyle';

interface GridProps {
  columnCount: number;
  children: ReactElement[];
}

/** Lays out cards in equal columns, with the screen's gap between them. */
export function Grid({ columnCount, children }: GridProps): ReactElement {
  const { gap } = useContentStyle();
  // Rounded down, so that a floating-point sum above 100% cannot wrap the last column.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;

  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(children, (child) => (
        <View style={{ width: `${widthPercent}%`, padding: gap / 2 }}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
