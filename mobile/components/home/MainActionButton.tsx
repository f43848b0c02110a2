import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import type { Tile } from './TileGrid';

export function MainActionButton({ label, icon, onPress }: Tile): ReactElement {
  return (
    <Card onPress={onPress} style={styles.button}>
      <Icon name={icon} size={32} />
      <AppText size="heading" weight="bold">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: 88,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    backgroundColor: COLORS.accent,
  },
});
