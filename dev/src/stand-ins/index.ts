export * from './mail-server';
export * from './scenario';
export * from './start-stand-ins';
