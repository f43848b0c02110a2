import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LabelOfferBanner } from '@/components/printing/LabelOfferBanner';
import { RecentResults } from '@/components/scan/RecentResults';
import { ScanArea } from '@/components/scan/ScanArea';
import { ScanField } from '@/components/scan/ScanField';
import { Screen, ScrollContent, SectionTitle } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useFormatters } from '@/hooks/useFormatters';
import { useKeepAwakeWhileFocused } from '@/hooks/useKeepAwakeWhileFocused';
import { useLayout } from '@/hooks/useLayout';
import { useUser } from '@/hooks/useUser';
import { useWorkContext } from '@/hooks/useWorkContext';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const { joinDetails } = useFormatters();
  const { isTablet, isWide } = useLayout();
  const { padding, gap } = useContentStyle();
  const user = useUser();
  const line = useCatalogIndex().lines.get(useWorkContext().lineId ?? '');
  useKeepAwakeWhileFocused();

  return (
    <Screen isTab title={t('common:tabs.Scan')} subtitle={joinDetails(line?.name, user.name)}>
      <View style={[styles.panes, isWide && styles.widePanes]}>
        <View style={styles.scanArea}>
          <ScanArea />
        </View>
        <View
          style={isWide ? styles.sidePanel : [styles.bottomPanel, isTablet && styles.tallPanel]}
        >
          <View style={{ padding, paddingBottom: gap / 2 }}>
            <ScanField />
          </View>
          <ScrollContent
            style={!isWide && styles.fittedList}
            contentContainerStyle={{ paddingTop: gap / 2 }}
          >
            <LabelOfferBanner />
            {isWide && <SectionTitle title={t('recentResults')} />}
            <RecentResults />
          </ScrollContent>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
  widePanes: { flexDirection: 'row' },
  scanArea: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.navyDeep },
  bottomPanel: { maxHeight: 232 },
  fittedList: { flexGrow: 0 },
  tallPanel: { maxHeight: 400 },
  sidePanel: { flex: 1, maxWidth: 420 },
});
