import { combineReducers } from '@reduxjs/toolkit';
import { catalogReducer } from './catalog/catalogSlice';
import { dashboardReducer } from './dashboard/dashboardSlice';
import { defectUsageReducer } from './defect-usage/defectUsageSlice';
import { draftReducer } from './draft/draftSlice';
import { printingReducer } from './printing/printingSlice';
import { sessionReducer } from './session/sessionSlice';
import { settingsReducer } from './settings/settingsSlice';
import { syncReducer } from './sync/syncSlice';

export const rootReducer = combineReducers({
  catalog: catalogReducer,
  dashboard: dashboardReducer,
  defectUsage: defectUsageReducer,
  draft: draftReducer,
  printing: printingReducer,
  session: sessionReducer,
  settings: settingsReducer,
  sync: syncReducer,
});
