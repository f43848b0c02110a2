export * from './productionSummary';
