import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Grid, IconCircle, type IconName } from '@/components/ui';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

export interface Tile {
  label: string;
  icon: IconName;
  badgeCount?: number;
  onPress: () => void;
}

interface TileGridProps {
  tiles: readonly Tile[];
  columnCount: number;
}

export function TileGrid({ tiles, columnCount }: TileGridProps): ReactElement {
  const { isNarrow } = useLayout();

  return (
    <Grid columnCount={columnCount}>
      {tiles.map(({ label, icon, badgeCount, onPress }) => (
        <Card key={icon} onPress={onPress} style={[styles.tile, isNarrow && styles.narrowTile]}>
          <View>
            <IconCircle icon={icon} size={isNarrow ? 44 : 52} />
            {badgeCount ? (
              <View style={styles.badge}>
                <AppText
                  kind="figure"
                  size="caption"
                  weight="bold"
                  color={COLORS.textOnDark}
                  isCentered
                >
                  {badgeCount}
                </AppText>
              </View>
            ) : null}
          </View>
          <AppText size={isNarrow ? 'caption' : 'label'} weight="semibold" isCentered>
            {label}
          </AppText>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.lg + SPACING.xs,
    borderWidth: 1,
    borderColor: COLORS.accentBorder,
  },
  narrowTile: { paddingVertical: SPACING.md },
  badge: {
    position: 'absolute',
    top: -SPACING.sm,
    end: -SPACING.sm,
    minWidth: 22,
    minHeight: 22,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.reject,
  },
});
