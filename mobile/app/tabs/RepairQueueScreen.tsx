import { useFocusEffect } from '@react-navigation/native';
import { cleanScannedCode, getCodeKey, getLookupKeys } from '@topstitch/domain';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { LabelOfferBanner } from '@/components/printing/LabelOfferBanner';
import { RepairTicketCard } from '@/components/repairs/RepairTicketCard';
import { HiddenScannerInput } from '@/components/scan/HiddenScannerInput';
import { DownloadProgressCard } from '@/components/sync/DownloadProgressCard';
import { EmptyState, ErrorState, Grid, Screen, SearchField, Skeleton } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useInspectionFlow } from '@/contexts/InspectionFlowContext';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useDefectNames } from '@/hooks/useDefectNames';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { useOpenRepairTickets } from '@/hooks/useOpenRepairTickets';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { useSyncSummary } from '@/hooks/useSyncSummary';
import { useWorkContext } from '@/hooks/useWorkContext';
import type { OpenRepair } from '@/services/sync/loadOpenRepairs';
import { buildRepairSubject } from '@/store/draft/draftSubjects';
import { isKeyboardFocusLocked } from '@/utils/keyboardFocus';
import { matchesSearch } from '@/utils/matchesSearch';

const SKELETON_ROW_COUNT = 4;

/** A focused search field on a hidden tab would keep receiving the scanner's keys. */
function releaseSearchFocus(): void {
  if (isKeyboardFocusLocked()) Keyboard.dismiss();
}

export function RepairQueueScreen(): ReactElement {
  const { t } = useTranslation(['repairs', 'common']);
  const { joinDetails } = useFormatters();
  const { getTypeName, getLocationName } = useDefectNames();
  const { openSubject, submitScan } = useInspectionFlow();
  const { lines, defectTypes } = useCatalogIndex();
  const { isTablet } = useLayout();
  const columnCount = isTablet ? 2 : 1;
  const contentStyle = useContentStyle();
  const refreshProps = useSyncRefresh();
  const { download } = useSyncSummary();
  const { lineId } = useWorkContext();
  const { data: repairs, isError, refetch } = useOpenRepairTickets(lineId);
  const [query, setQuery] = useState('');
  useFocusEffect(useCallback(() => releaseSearchFocus, []));

  const isLoading = !repairs || (download !== null && repairs.length === 0);
  const matchingRepairs = repairs?.filter(({ pieceCode, bundle, ticket }) =>
    matchesSearch(cleanScannedCode(query), [
      pieceCode,
      bundle?.code,
      bundle?.color,
      ...ticket.defects.flatMap((defect) => [
        getTypeName(defect),
        defectTypes.get(defect.defectTypeId)?.name,
        getLocationName(defect),
      ]),
    ]),
  );

  function openRepair(repair: OpenRepair): void {
    Keyboard.dismiss();
    setQuery('');
    openSubject(buildRepairSubject(repair));
  }

  /** A scanner types into the search field while that has the focus, so a whole code is a scan. */
  function submitQuery(): void {
    const codes = repairs?.flatMap(({ pieceCode, bundle }) => [
      pieceCode,
      bundle?.code ?? pieceCode,
    ]);
    const isListedCode = codes?.some((code) => getLookupKeys(query).includes(getCodeKey(code)));
    if (!isListedCode && matchingRepairs?.length) return;
    setQuery('');
    submitScan(query, 'keyboard');
  }

  function renderEmptyState(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (isLoading) {
      return (
        <Grid columnCount={columnCount}>
          {Array.from({ length: SKELETON_ROW_COUNT * columnCount }, (_cell, index) => (
            <Skeleton key={index} height={88} />
          ))}
        </Grid>
      );
    }
    if (repairs.length > 0) {
      return (
        <EmptyState
          icon="search-outline"
          title={t('common:noMatch')}
          message={t('queue.noMatch')}
        />
      );
    }
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={t('queue.empty.title')}
        message={t('queue.empty.message')}
      />
    );
  }

  return (
    <Screen
      isTab
      title={t('queue.title')}
      subtitle={joinDetails(
        lineId && lines.get(lineId)?.name,
        !isLoading && t('queue.openCount', { count: repairs.length }),
      )}
    >
      <FlatList
        key={columnCount}
        data={matchingRepairs}
        keyExtractor={({ ticket }) => ticket.id}
        numColumns={columnCount}
        columnWrapperStyle={isTablet ? styles.tabletRow : undefined}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="always"
        ListHeaderComponent={
          <>
            <DownloadProgressCard />
            {repairs?.length ? (
              <SearchField
                isOnBackground
                placeholder={t('queue.search')}
                value={query}
                onChangeText={setQuery}
                onSubmitEditing={submitQuery}
              />
            ) : null}
          </>
        }
        ListHeaderComponentStyle={{ gap: contentStyle.gap }}
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ item }) => (
          <View style={isTablet && styles.tabletCell}>
            <RepairTicketCard repair={item} onPress={() => openRepair(item)} />
          </View>
        )}
        {...refreshProps}
      />
      <LabelOfferBanner
        style={{ marginHorizontal: contentStyle.padding, marginVertical: SPACING.sm }}
      />
      <HiddenScannerInput />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabletRow: { marginHorizontal: -SPACING.md / 2 },
  tabletCell: { width: '50%', paddingHorizontal: SPACING.md / 2 },
});
