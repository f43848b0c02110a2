import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { listUnsyncedRecords, type UnsyncedRecord } from '@/services/database/recordQueries';
import { LOCAL_QUERY_KEYS } from '@/store/queryClient';
import { useLocalQuery } from '../useLocalQuery';
import { useFailedRecords } from './useFailedRecords';

const PAGE_SIZE = 50;

export interface UnsyncedSection {
  key: 'failed' | 'otherDevices' | 'pending';
  data: UnsyncedRecord[];
}

interface UnsyncedSections {
  /** Only those that have records. */
  sections: UnsyncedSection[];
  status: 'pending' | 'error' | 'success';
  hasOtherDevicesError: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

/** Lists this device's failed and pending records and, for a supervisor, their lines' failed ones. */
export function useUnsyncedSections(): UnsyncedSections {
  const [limit, setLimit] = useState(PAGE_SIZE);

  const localQuery = useLocalQuery(
    [...LOCAL_QUERY_KEYS.unsyncedRecords, limit],
    async (sql, { factoryId }) => ({
      failed: await listUnsyncedRecords(sql, factoryId, { state: 'failed', limit }),
      pending: await listUnsyncedRecords(sql, factoryId, { state: 'pending', limit }),
    }),
    { placeholderData: keepPreviousData },
  );
  const serverQuery = useFailedRecords();

  const { failed = [], pending = [] } = localQuery.data ?? {};
  const localIds = new Set([...failed, ...pending].map(({ record }) => record.id));
  const otherDeviceRecords = (serverQuery.data ?? [])
    .filter(({ id }) => !localIds.has(id))
    .map(({ record, lineId, error }) => ({
      record,
      lineId,
      errorCode: error.code,
      pendingPhotoCount: 0,
    }));
  const sections: UnsyncedSection[] = [
    { key: 'failed', data: failed },
    { key: 'otherDevices', data: otherDeviceRecords },
    { key: 'pending', data: pending },
  ];

  return {
    sections: sections.filter(({ data }) => data.length > 0),
    status: localQuery.status,
    hasOtherDevicesError: serverQuery.isError,
    loadMore: () => {
      if (failed.length === limit || pending.length === limit) setLimit(limit + PAGE_SIZE);
    },
    refetch: localQuery.refetch,
  };
}
