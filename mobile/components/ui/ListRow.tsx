import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT, COLORS, SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleSize?: 'body' | 'label';
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleSize,
  subtitle,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText size={titleSize} weight="semibold">
          {title}
        </AppText>
        {subtitle ? (
          <AppText size="label" color={COLORS.textSecondary}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" color={COLORS.textSecondary} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
