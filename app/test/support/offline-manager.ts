/** Stands in for MapLibre's offline modules. A pack downloads nothing until a test says so. */
import type {
    OfflinePackCreateOptions,
    OfflinePackDownloadState,
} from '@maplibre/maplibre-react-native';
import { randomUUID } from 'node:crypto';

export const COMPLETE_PACK_BYTE_COUNT = 2_000_000;

class TestOfflinePack {
    readonly id = randomUUID();
    readonly metadata: unknown;
    state: OfflinePackDownloadState = 'active';
    percentage = 0;
    readonly pause = jest.fn(async () => void (this.state = 'inactive'));
    readonly resume = jest.fn(async () => void (this.state = 'active'));

    constructor(readonly options: OfflinePackCreateOptions) {
        this.metadata = JSON.parse(JSON.stringify(options.metadata));
    }

    async status() {
        const { state, percentage } = this;
        const completedResourceSize = (COMPLETE_PACK_BYTE_COUNT * percentage) / 100;
        return { state, percentage, completedResourceSize };
    }

    setProgress(percentage: number): void {
        this.percentage = percentage;
        if (percentage === 100) this.state = 'complete';
    }
}

export const offlinePacks: TestOfflinePack[] = [];

function getPack(id: string): TestOfflinePack {
    const pack = offlinePacks.find((candidate) => candidate.id === id);
    if (!pack) throw new Error(`OfflinePack ${id} not found`);
    return pack;
}

export const OfflineManager = {
    getPacks: async () => [...offlinePacks],
    getPack: async (id: string) => getPack(id),
    async createPack(options: OfflinePackCreateOptions) {
        offlinePacks.push(new TestOfflinePack(options));
        return offlinePacks.at(-1);
    },
    deletePack: async (id: string) =>
        void offlinePacks.splice(offlinePacks.indexOf(getPack(id)), 1),
    removeListener: jest.fn(),
    clearAmbientCache: jest.fn(async () => undefined),
};

export const TransformRequestManager = { addHeader: jest.fn(), clearHeaders: jest.fn() };
