import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Card, Divider, ScrollContent } from '@/components/ui';
import type { MeasurementPoint } from '@/hooks/inspection/useMeasurementForm';
import { useScrollReset } from '@/hooks/inspection/useScrollReset';
import { useContentStyle } from '@/hooks/useContentStyle';
import { MeasurementRow } from './MeasurementRow';

const NEXT_ROW_HEIGHT = 72;

interface MeasurementListProps {
  recordId: string;
  points: readonly MeasurementPoint[];
  activeIndex: number;
}

/** Lists the points and keeps the active one in view, with the next one when that fits. */
export function MeasurementList({
  recordId,
  points,
  activeIndex,
}: MeasurementListProps): ReactElement {
  const scrollRef = useScrollReset(recordId);
  const isMotionReduced = useReducedMotion();
  const { padding } = useContentStyle();
  const [viewportHeight, setViewportHeight] = useState(0);
  // A row grows by its gauge when it becomes active, so `onLayout` reports each new active row.
  const [activeRow, setActiveRow] = useState({ y: 0, height: 0 });

  useEffect(() => {
    if (viewportHeight === 0) return;
    const spaceAbove = Math.max(viewportHeight - activeRow.height - NEXT_ROW_HEIGHT, 0);
    scrollRef.current?.scrollTo({
      y: Math.max(padding + activeRow.y - spaceAbove, 0),
      animated: !isMotionReduced,
    });
  }, [activeRow, isMotionReduced, padding, scrollRef, viewportHeight]);

  return (
    <ScrollContent
      ref={scrollRef}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      style={styles.list}
    >
      <Card style={styles.card}>
        {points.map((point, index) => (
          <View
            key={point.spec.id}
            onLayout={({ nativeEvent: { layout } }) => {
              if (index === activeIndex) setActiveRow(layout);
            }}
          >
            {index > 0 && <Divider />}
            <MeasurementRow point={point} isActive={index === activeIndex} index={index} />
          </View>
        ))}
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  card: { padding: 0, overflow: 'hidden' },
});
