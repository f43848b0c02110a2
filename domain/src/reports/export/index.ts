export * from './reportExport';
