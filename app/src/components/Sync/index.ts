export { ChangesScreen } from './ChangesScreen';
export { ConnectionBanner } from './ConnectionBanner';
export { SyncMarker } from './SyncMarker';
export { useSignOut } from './useSignOut';
