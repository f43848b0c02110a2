import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Uses a small emblem, for a state inside a card or a sheet. */
  isCompact?: boolean;
}

/** The empty, offline or error state of a screen or a section. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  isCompact,
}: EmptyStateProps): ReactElement {
  const { isShort, isLandscapePhone } = useLayout();
  const iconCircleSize = isShort || isCompact ? 72 : 116;
  // On a phone in landscape, the emblem would push the action out of view.
  const hasEmblem = !isLandscapePhone || !action;

  return (
    <View style={styles.container}>
      {hasEmblem && (
        <View style={styles.emblem}>
          <View style={[styles.stitch, { width: iconCircleSize, height: iconCircleSize }]}>
            <Icon name={icon} size={iconCircleSize * 0.45} />
          </View>
        </View>
      )}
      <AppText role="heading" size="title" weight="bold" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color={COLORS.textSecondary} isCentered style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button variant="outline" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  emblem: {
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.surface,
  },
  stitch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.accent,
  },
  message: { maxWidth: 340 },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
