export * from './dashboardSchemas';
