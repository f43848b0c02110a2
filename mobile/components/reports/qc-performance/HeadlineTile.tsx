import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';

interface HeadlineTileProps {
  label: string;
  labelColor?: string;
  figure: string;
  change: ReactNode;
  caption?: string | false;
  onPress?: () => void;
}

export function HeadlineTile({
  label,
  labelColor,
  figure,
  change,
  caption,
  onPress,
}: HeadlineTileProps): ReactElement {
  return (
    <Card accessible onPress={onPress} style={styles.tile}>
      <View style={styles.labelRow}>
        <AppText size="label" weight="semibold" color={labelColor} style={styles.label}>
          {label}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={16} color={COLORS.textSecondary} />}
      </View>
      <View style={styles.figureRow}>
        <AppText size="heading" weight="bold" kind="figure">
          {figure}
        </AppText>
        {change}
      </View>
      {caption ? (
        <AppText size="caption" color={COLORS.textSecondary}>
          {caption}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', padding: SPACING.md },
  labelRow: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  figureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
