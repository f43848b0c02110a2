import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui';
import { useContentStyle } from '@/hooks/useContentStyle';

const ROW_HEIGHT = 132;

export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { gap } = useContentStyle();

  return (
    <View style={{ gap }}>
      {Array.from({ length: rowCount }, (_row, index) => (
        <Skeleton key={index} height={ROW_HEIGHT} />
      ))}
    </View>
  );
}
