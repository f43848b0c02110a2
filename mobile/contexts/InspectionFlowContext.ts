import { createContext, useContext } from 'react';
import type { DraftActions } from '@/hooks/inspection/useDraftActions';
import type { ScanActions } from '@/hooks/inspection/useScanActions';
import type { ResultRecord } from '@/store/draft/saveThunks';

interface InspectionFlow extends ScanActions, DraftActions {
  undoRecord: (record: ResultRecord) => void;
}

export const InspectionFlowContext = createContext<InspectionFlow | null>(null);

export function useInspectionFlow(): InspectionFlow {
  const flow = useContext(InspectionFlowContext);
  if (!flow) throw new Error('useInspectionFlow must be called inside InspectionFlowProvider');
  return flow;
}
