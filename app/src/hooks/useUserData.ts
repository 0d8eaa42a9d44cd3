import type { UserData } from '../services/user-data.service';
import { useSessionContext } from './useSessionContext';

export function useUserData(): UserData {
    const { status, userData } = useSessionContext();
    if (!userData) throw new Error(`useUserData requires session status signedIn, got ${status}`);
    return userData;
}
