export * from './dateRange';
export * from './export';
export * from './production-summary';
export * from './qcPerformance';
export * from './reportFilters';
export * from './reportPaging';
export * from './reportPieces';
export * from './unresolvedGroups';
