import type { QualityRecord } from '@topstitch/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { EmptyState, ErrorState, Notice, SectionTitle, Skeleton } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useUnsyncedSections, type UnsyncedSection } from '@/hooks/sync/useUnsyncedSections';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { useUser } from '@/hooks/useUser';
import type { UnsyncedRecord } from '@/services/database/recordQueries';
import { DeleteRecordDialog } from './DeleteRecordDialog';
import { UnsyncedRecordCard } from './UnsyncedRecordCard';

const SKELETON_HEIGHT = 72;

interface UnsyncedRecordListProps {
  header: ReactElement | null;
}

export function UnsyncedRecordList({ header }: UnsyncedRecordListProps): ReactElement {
  const { t } = useTranslation('sync');
  const contentStyle = useContentStyle();
  const records = useUnsyncedSections();
  const canDelete = useUser().role === 'supervisor';
  const [recordToDelete, setRecordToDelete] = useState<QualityRecord | null>(null);
  const refreshProps = useSyncRefresh();

  const emptyStates = {
    pending: (
      <View style={styles.skeletons}>
        <Skeleton height={SKELETON_HEIGHT} />
        <Skeleton height={SKELETON_HEIGHT} />
      </View>
    ),
    error: <ErrorState onRetry={() => void records.refetch()} />,
    success: (
      <EmptyState
        isCompact
        icon="cloud-done-outline"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    ),
  };

  return (
    <>
      <SectionList<UnsyncedRecord, UnsyncedSection>
        sections={records.sections}
        keyExtractor={({ record }) => record.id}
        renderSectionHeader={({ section }) => <SectionTitle title={t(`sections.${section.key}`)} />}
        renderItem={({ item }) => (
          <UnsyncedRecordCard
            {...item}
            onDelete={
              canDelete && item.errorCode ? () => setRecordToDelete(item.record) : undefined
            }
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyStates[records.status]}
        ListFooterComponent={
          records.hasOtherDevicesError ? (
            <Notice icon="cloud-offline" message={t('otherDevicesUnavailable')} />
          ) : null
        }
        stickySectionHeadersEnabled={false}
        onEndReached={records.loadMore}
        {...refreshProps}
        style={styles.list}
        contentContainerStyle={contentStyle}
      />
      {recordToDelete && (
        <DeleteRecordDialog record={recordToDelete} onClose={() => setRecordToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  skeletons: { gap: SPACING.md },
});
