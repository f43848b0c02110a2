import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TONES, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps extends PropsWithChildren {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
}

/** An inline banner. `children` are its actions. */
export function Notice({
  title,
  message,
  tone = 'alter',
  icon = 'alert-circle',
  children,
}: NoticeProps): ReactElement {
  const { text, background } = TONES[tone];

  return (
    <View role="alert" aria-live="polite" style={[styles.notice, { backgroundColor: background }]}>
      <View style={styles.row}>
        <Icon name={icon} size={22} color={text} />
        <View style={styles.texts}>
          {title ? (
            <AppText size="label" weight="bold" color={text}>
              {title}
            </AppText>
          ) : null}
          <AppText size="label" color={text}>
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
