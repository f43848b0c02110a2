import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, type IconName } from '@/components/ui';
import { COLORS, SPACING, TONES, type Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

interface FigureTileProps {
  appearance: { icon: IconName; tone: Tone };
  label: string;
  value: string;
  detail: string;
}

export function FigureTile({ appearance, label, value, detail }: FigureTileProps): ReactElement {
  const { joinDetails } = useFormatters();
  const color = TONES[appearance.tone].text;

  return (
    <Card
      accessible
      role="group"
      aria-label={joinDetails(label, value, detail)}
      style={styles.tile}
    >
      <View style={styles.labelRow}>
        <Icon name={appearance.icon} size={16} color={color} />
        <AppText size="label" weight="semibold" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
      <AppText kind="figure" size="heading" weight="bold">
        {value}
      </AppText>
      <AppText size="caption" color={COLORS.textSecondary}>
        {detail}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'flex-start',
    paddingVertical: SPACING.md,
    paddingEnd: SPACING.sm,
  },
  labelRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
