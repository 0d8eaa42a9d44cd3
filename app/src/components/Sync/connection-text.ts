import { formatCount } from '@leeside/core/units';
import type { Connection } from '../../store/sync.slice';
import type { IconName } from '../Common';

interface ConnectionProblem {
    icon: IconName;
    title: string;
    advice: string;
    /** False if it clears up without the user. */
    needsUser: boolean;
}

export const CONNECTION_PROBLEMS: Partial<Record<Connection, ConnectionProblem>> = {
    offline: {
        icon: 'cloud-off-outline',
        title: 'No connection',
        advice: 'Keep going. Changes are saved on this phone and sent when you have signal.',
        needsUser: false,
    },
    serverError: {
        icon: 'cloud-alert-outline',
        title: 'Server trouble',
        advice: 'Changes are saved on this phone, and Leeside keeps trying to send them.',
        needsUser: false,
    },
    sessionExpired: {
        icon: 'lock-outline',
        title: 'Your sign-in has ended',
        advice: 'Changes are saved on this phone and sent once you sign in again.',
        needsUser: true,
    },
    storageFull: {
        icon: 'database-alert-outline',
        title: 'This phone is out of space',
        advice: 'What you already saved is safe. Free some space to save or send more.',
        needsUser: true,
    },
    storageUnreadable: {
        icon: 'database-alert-outline',
        title: 'Saved changes can’t be read',
        advice: 'They have not been erased. Restart or update Leeside.',
        needsUser: true,
    },
};

export function formatRefusedCount(refusedCount: number): string {
    return `${formatCount(refusedCount, 'change')} ${refusedCount === 1 ? 'needs' : 'need'} your decision`;
}
