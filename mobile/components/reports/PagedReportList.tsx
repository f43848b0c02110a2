import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, RefreshControl, StyleSheet, View, type ScrollView } from 'react-native';
import { ScrollContent, SkeletonList } from '@/components/ui';
import { SINGLE_COLUMN_STYLE } from '@/constants/singleColumnStyle';
import { SPACING } from '@/constants/theme';
import { useReportPullToRefresh } from '@/hooks/reports/useReportPullToRefresh';
import type { PagedResult } from '@/hooks/reports/useReportQueries';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useLayout } from '@/hooks/useLayout';
import { PagedListFooter } from './PagedListFooter';
import { ReportErrorState } from './ReportErrorState';

export interface PagedReportListHandle {
  scrollToSummary: () => void;
  scrollToHeading: () => void;
}

interface PagedReportListProps<Page, Item> {
  result: PagedResult<Page>;
  getItems: (page: Page) => Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls above the list on a phone, and fills the first pane on a tablet. */
  summary?: ReactNode;
  heading: ReactNode;
  emptyState: ReactElement;
  ref?: Ref<PagedReportListHandle>;
}

async function loadNextPage(result: PagedResult<unknown>): Promise<void> {
  if (!result.hasNextPage || result.isFetchingNextPage || result.isError) return;
  // `fetchNextPage` would cancel a refetch in flight and leave the loaded pages stale.
  if (result.isRefetching) await result.refetch({ cancelRefetch: false });
  await result.fetchNextPage();
}

export function PagedReportList<Page, Item>({
  result,
  getItems,
  getKey,
  renderItem,
  summary,
  heading,
  emptyState,
  ref,
}: PagedReportListProps<Page, Item>): ReactElement {
  const { isTablet } = useLayout();
  const contentStyle = useContentStyle();
  const refreshProps = useReportPullToRefresh();
  const listRef = useRef<FlatList<Item>>(null);
  const summaryPaneRef = useRef<ScrollView>(null);
  const summaryHeightRef = useRef(0);

  useImperativeHandle(ref, () => ({
    scrollToSummary() {
      summaryPaneRef.current?.scrollTo({ y: 0 });
      listRef.current?.scrollToOffset({ offset: 0 });
    },
    scrollToHeading() {
      const offset = isTablet ? 0 : summaryHeightRef.current + SPACING.xl;
      listRef.current?.scrollToOffset({ offset });
    },
  }));

  const hasFailed = result.isError && !result.isFetchNextPageError;

  function renderEmptyList(): ReactElement {
    if (hasFailed) {
      return <ReportErrorState error={result.error} onRetry={() => void result.refetch()} />;
    }
    return result.isPending || result.isPlaceholderData ? <SkeletonList /> : emptyState;
  }

  // An item whose sort key changed between two requests can be on two pages.
  const pageItems = result.data?.pages.flatMap(getItems) ?? [];
  const items = [...new Map(pageItems.map((item) => [getKey(item), item])).values()];
  const columnStyle = { gap: contentStyle.gap };

  const listHeader = (
    <>
      {!isTablet && summary && (
        <View
          style={[columnStyle, styles.inlineSummary]}
          onLayout={({ nativeEvent }) => {
            summaryHeightRef.current = nativeEvent.layout.height;
          }}
        >
          {summary}
        </View>
      )}
      <View style={columnStyle}>{heading}</View>
    </>
  );

  return (
    <View style={styles.panes}>
      {isTablet && summary && (
        <View style={styles.pane}>
          <ScrollContent
            ref={summaryPaneRef}
            contentContainerStyle={styles.summaryPane}
            refreshControl={<RefreshControl {...refreshProps} />}
          >
            {summary}
          </ScrollContent>
        </View>
      )}
      <View style={styles.pane}>
        <FlatList
          ref={listRef}
          testID="report-list"
          data={hasFailed ? [] : items}
          keyExtractor={getKey}
          renderItem={({ item }) => renderItem(item)}
          contentContainerStyle={[contentStyle, !summary && SINGLE_COLUMN_STYLE]}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={renderEmptyList()}
          ListFooterComponent={
            result.hasNextPage && !hasFailed ? <PagedListFooter result={result} /> : null
          }
          onEndReached={() => void loadNextPage(result)}
          onEndReachedThreshold={1}
          {...refreshProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  summaryPane: { paddingEnd: SPACING.xs },
  inlineSummary: { marginBottom: SPACING.xl },
});
