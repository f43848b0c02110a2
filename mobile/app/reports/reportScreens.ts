import type { RejectReason, ReportFilters, UnresolvedGroup } from '@topstitch/domain';
import { MeasurementPointsScreen } from './MeasurementPointsScreen';
import { RejectsScreen } from './RejectsScreen';
import { UnresolvedDefectsScreen } from './UnresolvedDefectsScreen';
import { UnresolvedGroupScreen } from './UnresolvedGroupScreen';

export type ReportParamList = {
  UnresolvedDefects: { filters: ReportFilters };
  UnresolvedGroup: { filters: ReportFilters; group: UnresolvedGroup };
  Rejects: { filters: ReportFilters; reason?: RejectReason };
  MeasurementPoints: { filters: ReportFilters };
};

export const REPORT_SCREENS = {
  UnresolvedDefects: UnresolvedDefectsScreen,
  UnresolvedGroup: UnresolvedGroupScreen,
  Rejects: RejectsScreen,
  MeasurementPoints: MeasurementPointsScreen,
};
