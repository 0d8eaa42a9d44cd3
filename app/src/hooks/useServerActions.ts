import type { ServerActions } from '../services/server-actions.service';
import { useUserData } from './useUserData';

/** The calls that need the server. Without it they reject with an error that says so. */
export function useServerActions(): ServerActions {
    return useUserData().serverActions;
}
