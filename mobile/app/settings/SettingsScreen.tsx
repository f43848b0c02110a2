import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SignOutDialog } from '@/components/auth/SignOutDialog';
import { LanguageOptions } from '@/components/settings/LanguageOptions';
import { LanguageSheet } from '@/components/settings/LanguageSheet';
import {
  AppText,
  Button,
  HeroCard,
  IconCircle,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  SectionCard,
  SectionTitle,
  SwitchRow,
} from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useLabelPrinting } from '@/hooks/printing/useLabelPrinting';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useCatalog } from '@/hooks/useCatalog';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import { useUser } from '@/hooks/useUser';
import { selectUserLines } from '@/store/settings/settingsSelectors';
import { scannerOnlyChanged } from '@/store/settings/settingsSlice';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'printing', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const user = useUser();
  const { factory } = useCatalog();
  const { joinDetails } = useFormatters();
  const { nativeName } = useLanguage();
  const { isTablet, isWide } = useLayout();
  const printing = useLabelPrinting();
  const lines = useAppSelector(selectUserLines);
  const isScannerOnly = useAppSelector((state) => state.settings.isScannerOnly);
  const [overlay, setOverlay] = useState<'language' | 'signOut' | null>(null);
  const columnStyle = [styles.column, isWide && styles.wideColumn];

  return (
    <Screen
      title={t('title')}
      subtitle={factory.name}
      footer={
        <Button
          label={t('signOut')}
          icon="log-out-outline"
          variant="dangerOutline"
          onPress={() => setOverlay('signOut')}
        />
      }
    >
      <ScrollContent contentContainerStyle={isWide && styles.wideColumns}>
        <View style={columnStyle}>
          <HeroCard style={styles.account}>
            <AppText size="heading" weight="bold" color={COLORS.textOnDark}>
              {user.name}
            </AppText>
            <AppText color={COLORS.textOnDark}>
              {joinDetails(t(`common:roles.${user.role}`), user.displayCode)}
            </AppText>
            {lines.length > 0 && (
              <AppText size="label" color={COLORS.textOnDarkSecondary}>
                {joinDetails(...lines.map((line) => line.name))}
              </AppText>
            )}
          </HeroCard>
          {!isTablet && (
            <ListCard>
              <ListRow
                leading={<IconCircle icon="language" />}
                title={t('language')}
                subtitle={nativeName}
                onPress={() => setOverlay('language')}
              />
            </ListCard>
          )}
          <SectionTitle title={t('thisDevice')} />
          <ListCard>
            <SwitchRow
              leading={<IconCircle icon="barcode-outline" />}
              title={t('scannerOnly.title')}
              subtitle={t('scannerOnly.subtitle')}
              isOn={isScannerOnly}
              onChange={(isOn) => dispatch(scannerOnlyChanged(isOn))}
            />
            {printing.isEnabled && (
              <ListRow
                leading={<IconCircle icon="print-outline" />}
                title={t('printing:title')}
                subtitle={printing.pairedPrinterName ?? t('noPrinter')}
                onPress={() => navigation.navigate('Printer')}
              />
            )}
          </ListCard>
          <AppText size="caption" color={COLORS.textSecondary} isCentered>
            {t('version', { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
        {isTablet && (
          <View style={columnStyle}>
            <SectionCard title={t('language')}>
              <LanguageOptions columnCount={2} />
            </SectionCard>
          </View>
        )}
      </ScrollContent>
      {overlay === 'language' && <LanguageSheet onClose={() => setOverlay(null)} />}
      {overlay === 'signOut' && <SignOutDialog onClose={() => setOverlay(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideColumns: { flexDirection: 'row', gap: SPACING.lg },
  column: { gap: SPACING.md },
  wideColumn: { flex: 1 },
  account: { gap: SPACING.xs },
});
