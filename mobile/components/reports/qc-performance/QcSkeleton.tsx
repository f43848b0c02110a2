import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/ui';
import { useContentStyle } from '@/hooks/useContentStyle';

const TILE_COUNT = 4;

export function QcSkeleton(): ReactElement {
  const { gap } = useContentStyle();

  return (
    <>
      <Skeleton height={148} />
      <View style={[styles.tiles, { gap }]}>
        {Array.from({ length: TILE_COUNT }, (_tile, index) => (
          <Skeleton key={index} height={80} style={styles.tile} />
        ))}
      </View>
      <Skeleton height={440} />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { flexGrow: 1, flexBasis: '40%' },
});
