import type { BundleState, PieceWithState } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { BottomSheet, Button, IconCircle, ListRow, Notice, SectionTitle } from '@/components/ui';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useBundleSummary } from '@/hooks/inspection/useBundleSummary';
import { useDefectNames } from '@/hooks/useDefectNames';
import { useFormatters } from '@/hooks/useFormatters';
import { useWorkContext } from '@/hooks/useWorkContext';
import { getPieceOutcome } from '@/utils/pieceProgress';
import { PIECE_COLUMN_COUNT, PieceTile } from './PieceTile';

interface PiecePickerSheetProps {
  bundleState: BundleState;
  remainingPieces: readonly PieceWithState[];
  onSelect: (piece: PieceWithState) => void;
  onPassRemaining: () => void;
  onClose: () => void;
}

function RepairPieceRow({
  piece,
  onPress,
}: {
  piece: PieceWithState;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('inspection');
  const { joinDetails } = useFormatters();
  const { getTypeName, getLocationName } = useDefectNames();
  const defects = piece.openRepairTicket?.defects ?? [];
  const [photoId] = defects.flatMap((defect) => defect.photoIds);

  return (
    <View style={styles.repairRow}>
      <ListRow
        title={t('picker.piece', { number: piece.pieceNumber })}
        subtitle={joinDetails(
          ...defects.flatMap((defect) => [getTypeName(defect), getLocationName(defect)]),
        )}
        leading={
          photoId ? (
            <PhotoThumbnail photoId={photoId} />
          ) : (
            <IconCircle icon="construct" tone="alter" size={TOUCH_TARGET_SIZE} />
          )
        }
        onPress={onPress}
      />
    </View>
  );
}

export function PiecePickerSheet({
  bundleState,
  remainingPieces,
  onSelect,
  onPassRemaining,
  onClose,
}: PiecePickerSheetProps): ReactElement {
  const { t } = useTranslation(['inspection', 'common']);
  const stage = useWorkContext();
  const formatBundleSummary = useBundleSummary();
  const { bundle, pieces } = bundleState;
  const repairPieces = pieces.filter((piece) => piece.openRepairTicket);
  const [nextPiece] = remainingPieces;

  const header = (
    <View style={styles.header}>
      {!nextPiece && (
        <Notice
          tone="pass"
          icon="checkmark-done-circle"
          title={t('bundle.finished', { code: bundle.code })}
          message={formatBundleSummary(pieces)}
        />
      )}
      {repairPieces.length > 0 && <SectionTitle title={t('picker.backFromRepair')} />}
      {repairPieces.map((piece) => (
        <RepairPieceRow key={piece.id} piece={piece} onPress={() => onSelect(piece)} />
      ))}
      <SectionTitle title={t('picker.pieces')} />
    </View>
  );
  const footer = nextPiece ? (
    <View style={styles.actions}>
      <Button
        label={t('passRemaining.action', { total: remainingPieces.length })}
        variant="passOutline"
        onPress={onPassRemaining}
        style={styles.action}
      />
      <Button
        label={t('picker.inspectPiece', { number: nextPiece.pieceNumber })}
        onPress={() => onSelect(nextPiece)}
        style={styles.action}
      />
    </View>
  ) : (
    <Button label={t('common:done')} onPress={onClose} />
  );

  return (
    <BottomSheet
      title={t('bundle.title', { code: bundle.code })}
      subtitle={t('bundle.progress', {
        inspected: pieces.length - remainingPieces.length,
        total: pieces.length,
      })}
      onClose={onClose}
      footer={footer}
      hasScrollableChild
    >
      <FlatList
        data={pieces}
        numColumns={PIECE_COLUMN_COUNT}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.grid}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <PieceTile
            pieceNumber={item.pieceNumber}
            outcome={getPieceOutcome(item, stage)}
            isCurrent={item.id === nextPiece?.id}
            onPress={() => onSelect(item)}
          />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  header: { gap: SPACING.sm, padding: SPACING.xs },
  repairRow: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: COLORS.accentBorder,
    backgroundColor: COLORS.accentTint,
  },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
