import type { Writes } from '../services/sync/writes';
import { useUserData } from './useUserData';

/** The one write path. Its functions keep their identity for as long as the user is signed in. */
export function useWrites(): Writes {
    return useUserData().writes;
}
