import type { DeviceStorage, FileStore, SecretStore } from '../storage/device-storage';
import type { Transport } from './http.service';

export interface Clock {
    getTimeMs: () => number;
    /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
    setTimer: (callback: () => void, delayMs: number) => () => void;
}

export const systemClock: Clock = {
    getTimeMs: () => Date.now(),
    setTimer(callback, delayMs) {
        const timer = setTimeout(callback, delayMs);
        return () => clearTimeout(timer);
    },
};

/** All of the data layer's I/O. The layer itself imports no native module, so it runs in Node. */
export interface DataPlatform {
    apiUrl: string;
    transport: Transport;
    storage: DeviceStorage;
    /** Apart from `storage.files`, which is listed on every write and so must stay short. */
    photoFiles: FileStore;
    secrets: SecretStore;
    clock: Clock;
    /** Returns a random UUID. */
    createId: () => string;
}
