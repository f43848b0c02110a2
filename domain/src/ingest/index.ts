export * from './recordResponse';
