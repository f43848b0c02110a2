import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, SPACING, type Tone } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Overlay } from './Overlay';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stacked in order, the main action first. */
  actions: readonly ButtonProps[];
  onClose: () => void;
}

/** A question, shown while mounted. */
export function Dialog({
  title,
  message,
  icon,
  tone,
  actions,
  onClose,
  children,
}: DialogProps): ReactElement {
  const { isLandscapePhone } = useLayout();

  return (
    <Overlay title={title} position="center" onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          {icon && !isLandscapePhone && <IconCircle icon={icon} tone={tone} size={56} />}
          <AppText role="heading" size="title" weight="bold" isCentered>
            {title}
          </AppText>
          {message ? (
            <AppText color={COLORS.textSecondary} isCentered>
              {message}
            </AppText>
          ) : null}
        </View>
        {children}
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button key={index} {...action} />
          ))}
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xl },
  heading: { alignItems: 'center', gap: SPACING.sm },
  actions: { gap: SPACING.sm },
});
