import type { BundleState } from '@topstitch/domain';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, CardHeader, Icon, ProgressBar, Touchable } from '@/components/ui';
import { OUTCOME_APPEARANCES } from '@/constants/outcomes';
import { COLORS, SPACING } from '@/constants/theme';
import { useWorkContext } from '@/hooks/useWorkContext';
import type { Outcome } from '@/utils/outcomes';
import { getPieceOutcome } from '@/utils/pieceProgress';

/** A larger bundle gets one bar, because its segments would be too thin to see. */
const MAX_SEGMENT_COUNT = 40;

interface BundleProgressCardProps extends PropsWithChildren {
  bundleState: BundleState;
  currentPieceId: string | undefined;
  onPress: () => void;
}

const PieceSegment = memo(function PieceSegment({
  outcome,
  isCurrent,
}: {
  outcome: Outcome | null;
  isCurrent: boolean;
}): ReactElement {
  const fillStyle = outcome && { backgroundColor: OUTCOME_APPEARANCES[outcome].fillColor };
  return <View style={[styles.segment, isCurrent && styles.currentSegment, fillStyle]} />;
});

export function BundleProgressCard({
  bundleState,
  currentPieceId,
  onPress,
  children,
}: BundleProgressCardProps): ReactElement {
  const { t } = useTranslation('inspection');
  const stage = useWorkContext();
  const segments = bundleState.pieces.map((piece) => ({
    id: piece.id,
    outcome: getPieceOutcome(piece, stage),
  }));
  const inspectedCount = segments.filter(({ outcome }) => outcome).length;

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} hitSlop={SPACING.sm} style={styles.progress}>
        <View style={styles.heading}>
          <View style={styles.titles}>
            <CardHeader
              title={t('bundle.title', { code: bundleState.bundle.code })}
              detail={t('bundle.progress', { inspected: inspectedCount, total: segments.length })}
            />
          </View>
          <Icon name="chevron-forward" size={16} color={COLORS.textSecondary} />
        </View>
        {segments.length > MAX_SEGMENT_COUNT ? (
          <ProgressBar fraction={inspectedCount / segments.length} color={COLORS.pass} />
        ) : (
          <View aria-hidden style={styles.segments}>
            {segments.map(({ id, outcome }, index) => (
              <PieceSegment key={index} outcome={outcome} isCurrent={id === currentPieceId} />
            ))}
          </View>
        )}
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.md },
  progress: { gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  titles: { flex: 1 },
  segments: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 22, borderRadius: 4, backgroundColor: COLORS.divider },
  currentSegment: { borderWidth: 2, borderColor: COLORS.navy, backgroundColor: COLORS.surface },
});
