import { useNavigation } from '@react-navigation/native';
import type { GroupSort, ReportFilters } from '@topstitch/domain';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useUnresolvedGroups } from '@/hooks/reports/useReportQueries';
import { PagedReportList, type PagedReportListHandle } from '../PagedReportList';
import { NoGroupsState } from './NoGroupsState';
import { UnresolvedGroupCard } from './UnresolvedGroupCard';
import { UnresolvedGroupsHeading } from './UnresolvedGroupsHeading';

interface UnresolvedGroupListProps {
  filters: ReportFilters;
  defectTypeFilter?: { id: string; chip: ReactNode; onClear: () => void };
  summary?: ReactNode;
  ref?: Ref<PagedReportListHandle>;
}

export function UnresolvedGroupList({
  filters,
  defectTypeFilter,
  summary,
  ref,
}: UnresolvedGroupListProps): ReactElement {
  const navigation = useNavigation();
  const [sort, setSort] = useState<GroupSort>('age');
  const result = useUnresolvedGroups({ ...filters, defectTypeId: defectTypeFilter?.id, sort });
  const firstPage = result.data?.pages[0];
  const hasHeading = Boolean(summary || firstPage?.unresolvedGroupCount);

  return (
    <PagedReportList
      ref={ref}
      result={result}
      getItems={(page) => page.unresolvedGroups}
      getKey={(group) => group.id}
      renderItem={(group) => (
        <UnresolvedGroupCard
          group={group}
          onPress={() => navigation.navigate('UnresolvedGroup', { filters, group })}
        />
      )}
      summary={summary}
      heading={
        hasHeading && (
          <UnresolvedGroupsHeading
            firstPage={firstPage}
            sort={sort}
            onSortChange={setSort}
            defectTypeChip={defectTypeFilter?.chip}
          />
        )
      }
      emptyState={<NoGroupsState onClearDefectType={defectTypeFilter?.onClear} />}
    />
  );
}
