export * from './image';
export * from './png';
export * from './relief-grid';
export * from './relief-image';
export * from './score-bands';
export * from './score-image';
