export * from './generated-ground';
export * from './ground';
