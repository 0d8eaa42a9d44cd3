import type { SecretStore } from './device-storage';

/** Browsers have no secure store, so secrets live only as long as the tab. */
export const secretStore: SecretStore = {
    getItem: (key) => Promise.resolve().then(() => sessionStorage.getItem(key)),
    setItem: (key, value) => Promise.resolve().then(() => sessionStorage.setItem(key, value)),
    removeItem: (key) => Promise.resolve().then(() => sessionStorage.removeItem(key)),
};
