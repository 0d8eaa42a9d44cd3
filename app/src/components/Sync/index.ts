export { ChangesScreen } from './ChangesScreen';
export { ConnectionBanner } from './ConnectionBanner';
export * from './FirstSyncState';
export { SyncMarker } from './SyncMarker';
export { useSignOut } from './useSignOut';
