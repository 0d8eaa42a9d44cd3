export * from './legal-light';
export * from './sun-times';
