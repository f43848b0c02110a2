import type { ReactElement } from 'react';
import { Grid, Skeleton } from '@/components/ui';

const TILE_COUNT = 4;

export function QcSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={148} />
      <Grid columnCount={2}>
        {Array.from({ length: TILE_COUNT }, (_tile, index) => (
          <Skeleton key={index} height={80} />
        ))}
      </Grid>
      <Skeleton height={440} />
    </>
  );
}
