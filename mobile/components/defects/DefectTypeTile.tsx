import type { DefectType } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '@/components/ui';
import { BUTTON_HEIGHT, COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';

interface DefectTypeTileProps {
  defectType: DefectType;
  isMostUsed?: boolean;
  onSelect: (defectTypeId: string) => void;
}

/** Half a row of the defect type grid. */
export function DefectTypeTile({
  defectType,
  isMostUsed,
  onSelect,
}: DefectTypeTileProps): ReactElement {
  const { formatName } = useFormatters();
  const { isNarrow } = useLayout();

  return (
    <View style={styles.cell}>
      <Touchable
        onPress={() => onSelect(defectType.id)}
        style={[styles.tile, isMostUsed && styles.mostUsedTile]}
      >
        <AppText size={isNarrow ? 'label' : 'body'} weight="semibold">
          {formatName(defectType)}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '50%', padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    minHeight: BUTTON_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
  mostUsedTile: { borderColor: COLORS.accentBorder, backgroundColor: COLORS.accentTint },
});
