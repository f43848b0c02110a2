import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';
import { AppText, Button, Card, IconButton, IconCircle } from '@/components/ui';
import { COLORS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useLabelPrinting } from '@/hooks/printing/useLabelPrinting';
import { useLabelDispatch, useLabelEntries } from '@/hooks/printing/useLabelQueue';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { getForegroundEntries } from '@/services/printing/labelQueue';

const STATUS_ICONS = {
  offered: { icon: 'print', tone: 'accent' },
  queued: { icon: 'print', tone: 'accent' },
  waiting: { icon: 'print', tone: 'alter' },
  printed: { icon: 'checkmark-circle', tone: 'pass' },
} as const;

/** The inline offer to print a label, and then its progress. It never takes the scanner's focus. */
export function LabelOfferBanner({ style }: Pick<ViewProps, 'style'>): ReactElement | null {
  const { t } = useTranslation('printing');
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const { joinDetails } = useFormatters();
  const { isAvailable, pairedPrinterName } = useLabelPrinting();
  const dispatch = useLabelDispatch();
  const entries = getForegroundEntries(useLabelEntries());

  const [firstEntry] = entries;
  if (!isAvailable || !firstEntry) return null;

  const { status } = firstEntry;
  const isPaired = pairedPrinterName !== null;
  const needsAction = status === 'offered' || status === 'waiting';
  const titles = {
    offered: t(`offer.kinds.${firstEntry.text.kind}`),
    queued: t('offer.printing'),
    waiting: t('offer.waitingCount', { count: entries.length }),
    printed: t('offer.printed'),
  };

  function acceptOffer(): void {
    dispatch({ type: 'changeStatus', from: status, to: isPaired ? 'queued' : 'waiting' });
    if (!isPaired) navigation.navigate('Printer');
  }

  return (
    <Card style={[styles.card, style]}>
      {!isNarrow && <IconCircle {...STATUS_ICONS[status]} />}
      <View aria-live="polite" style={styles.texts}>
        <AppText size="label" weight="bold">
          {titles[status]}
        </AppText>
        <AppText size="label" color={COLORS.textSecondary} numberOfLines={1}>
          {joinDetails(...entries.map(({ text }) => text.code))}
        </AppText>
      </View>
      {status === 'queued' && (
        <ActivityIndicator color={COLORS.accentText} style={styles.spinner} />
      )}
      {needsAction && (
        <View style={styles.actions}>
          <Button
            label={isPaired ? t('offer.print') : t('offer.pair')}
            accessibilityLabel={isPaired ? t('offer.printLabel') : undefined}
            variant="navy"
            isCompact
            onPress={acceptOffer}
            style={styles.button}
          />
          <IconButton
            icon="close"
            label={t('offer.skip')}
            color={COLORS.textSecondary}
            onPress={() => dispatch({ type: 'removeByStatus', status })}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: TOUCH_TARGET_SIZE + 2 * SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingStart: SPACING.md,
    paddingEnd: 0,
  },
  texts: { flex: 1 },
  spinner: { width: TOUCH_TARGET_SIZE },
  actions: { maxWidth: '60%', flexDirection: 'row', alignItems: 'center' },
  button: { minWidth: 80, flexShrink: 1 },
});
