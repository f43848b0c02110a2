import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ModuleId } from '@topstitch/domain';
import type { TabName } from '@/constants/tabs';
import type { ReportParamList } from '../reports/reportScreens';

export type TabParamList = Record<TabName, undefined>;

export type StackParamList = ReportParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SyncStatus: undefined;
  Settings: undefined;
  Printer: undefined;
  Module: { moduleId: ModuleId };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's
    interface RootParamList extends StackParamList {}
  }
}
