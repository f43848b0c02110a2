export * from './applyRecords';
export * from './pieceState';
