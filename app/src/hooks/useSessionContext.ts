import { use } from 'react';
import { SessionContext } from '../providers/SessionProvider';

export function useSessionContext() {
    const session = use(SessionContext);
    if (!session) throw new Error('useSessionContext requires a SessionProvider ancestor');
    return session;
}
