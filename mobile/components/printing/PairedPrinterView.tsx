import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, HeroCard, Icon, Screen, ScrollContent } from '@/components/ui';
import { SINGLE_COLUMN_STYLE } from '@/constants/singleColumnStyle';
import { COLORS, SPACING } from '@/constants/theme';
import { useLabelDispatch, useLabelEntries } from '@/hooks/printing/useLabelQueue';
import { useTestLabelText } from '@/hooks/printing/useTestLabelText';
import { useLayout } from '@/hooks/useLayout';
import { ForgetPrinterButton } from './ForgetPrinterButton';
import { LabelPreview } from './LabelPreview';
import { PrintOptionsCard } from './PrintOptionsCard';

export function PairedPrinterView({ printerName }: { printerName: string }): ReactElement {
  const { t } = useTranslation('printing');
  const { isWide } = useLayout();
  const testLabelText = useTestLabelText();
  const dispatch = useLabelDispatch();
  const isPrinting = useLabelEntries().some(({ status }) => status === 'queued');
  const paneStyle = [styles.pane, isWide && styles.widePane];

  function printTestLabel(): void {
    dispatch({
      type: 'add',
      entry: { text: testLabelText, status: 'queued', confirmsWithToast: true },
    });
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={isPrinting ? t('offer.printing') : t('options.testLabel')}
          icon="print"
          isLoading={isPrinting}
          onPress={printTestLabel}
        />
      }
    >
      <ScrollContent contentContainerStyle={isWide ? styles.panes : SINGLE_COLUMN_STYLE}>
        <View style={paneStyle}>
          <HeroCard style={styles.pane}>
            <View style={styles.heading}>
              <Icon name="print" size={28} color={COLORS.accent} />
              <View style={styles.names}>
                <AppText size="title" weight="bold" color={COLORS.textOnDark} numberOfLines={2}>
                  {printerName}
                </AppText>
                <AppText size="label" color={COLORS.textOnDarkSecondary}>
                  {t('options.paired')}
                </AppText>
              </View>
            </View>
            <LabelPreview text={testLabelText} />
          </HeroCard>
        </View>
        <View style={paneStyle}>
          <PrintOptionsCard />
          <AppText size="label" color={COLORS.textSecondary} style={styles.hint}>
            {t('options.languageHint')}
          </AppText>
          <ForgetPrinterButton printerName={printerName} />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', gap: SPACING.lg },
  pane: { gap: SPACING.md },
  widePane: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1 },
  hint: { paddingHorizontal: SPACING.xs },
});
