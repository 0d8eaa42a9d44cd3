import type { Notifier } from './types';

/** A browser cannot deliver a notification once its page is closed. */
export const notifier: Notifier = {
    getPermission: () => Promise.resolve('unsupported'),
    requestPermission: () => Promise.resolve('unsupported'),
    replaceReminders: () => Promise.resolve(),
    clearReminders: () => Promise.resolve(),
    subscribeToTaps: () => () => undefined,
};
