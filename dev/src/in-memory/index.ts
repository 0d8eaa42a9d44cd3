export { InMemoryApi } from './in-memory-api';
