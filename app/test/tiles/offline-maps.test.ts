import { createSquare, expandBounds, getBounds } from '@leeside/core/geo';
import type { Snapshot } from '@leeside/core/model';
import { randomUUID } from 'node:crypto';
import { OfflineMaps } from '../../src/services/tiles/offline-maps.service';
import { tilePackStore } from '../../src/storage/tile-pack-store';
import { buildProperty, buildSnapshot, buildUser, PROPERTY_CENTER } from '../support/builders';
import { buildMapStyle, createStyleTransport } from '../support/map-styles';
import { OfflineManager, offlinePacks, TransformRequestManager } from '../support/offline-manager';
import { TestDevice, unreachableTransport } from '../support/test-device';

const PRO_USER = buildUser({ isPro: true });
const ENLARGED_PROPERTY = buildProperty({ boundary: createSquare(PROPERTY_CENTER, 640) });

/** Starts a synced device whose maps have been refreshed once. */
async function setUpDevice(overrides: Partial<Snapshot> = {}) {
    let snapshot = buildSnapshot({ properties: [buildProperty()], ...overrides });
    const device = new TestDevice(createStyleTransport(() => snapshot));
    await device.seedSession('test-token', snapshot);

    async function launchApp(): Promise<OfflineMaps> {
        await device.launchApp();
        const launchedMaps = new OfflineMaps(device.userData, device.auth.platform, tilePackStore);
        await launchedMaps.refreshMaps();
        return launchedMaps;
    }
    const maps = await launchApp();

    async function syncChanges(changes: Partial<Snapshot>): Promise<void> {
        snapshot = { ...snapshot, ...changes };
        await device.syncNow();
        await maps.refreshMaps();
    }
    return { device, maps, launchApp, syncChanges };
}

function listStylePaths(): string[] {
    return offlinePacks.map((pack) => new URL(pack.options.mapStyle).pathname);
}

beforeEach(() => {
    offlinePacks.length = 0;
    jest.clearAllMocks();
});

it('requests the map zooms of tile levels 10 to 16, to 800 m past the boundary', async () => {
    await setUpDevice();

    const bounds = expandBounds(getBounds(buildProperty().boundary.coordinates[0]), 800);
    expect(offlinePacks[0].options).toMatchObject({
        bounds: [bounds.west, bounds.south, bounds.east, bounds.north],
        minZoom: 9,
        maxZoom: 15,
    });
});

it('keeps only topo for a free user', async () => {
    await setUpDevice();

    expect(listStylePaths()).toEqual(['/map/styles/topo']);
});

it('adds satellite after an upgrade', async () => {
    const { syncChanges } = await setUpDevice();

    await syncChanges({ user: PRO_USER });

    expect(listStylePaths()).toEqual(['/map/styles/topo', '/map/styles/satellite']);
});

it('deletes satellite after a lapse', async () => {
    const { syncChanges } = await setUpDevice({ user: PRO_USER });

    await syncChanges({ user: buildUser() });

    expect(listStylePaths()).toEqual(['/map/styles/topo']);
});

it("attaches the token to the API's style URL only", async () => {
    await setUpDevice();

    expect(TransformRequestManager.addHeader.mock.calls).toEqual([
        [
            expect.objectContaining({
                match: '^\\Qhttp://api.test/map/styles/topo?theme=light\\E',
                value: 'Bearer test-token',
            }),
        ],
    ]);
});

it('stores the dark style before any dark map is opened', async () => {
    const { device } = await setUpDevice();

    await device.launchApp();

    expect(device.state.values['map-style.topo.dark']).toEqual(buildMapStyle('topo'));
});

it('keeps the pack when the style cannot be fetched', async () => {
    const { device, launchApp } = await setUpDevice();
    const [pack] = offlinePacks;

    device.transport = unreachableTransport;
    await launchApp();

    expect(offlinePacks).toEqual([pack]);
});

it('resumes an interrupted pack after a restart', async () => {
    const { launchApp } = await setUpDevice();
    Object.assign(offlinePacks[0], { state: 'inactive', percentage: 40 });

    await launchApp();

    expect(offlinePacks).toMatchObject([{ state: 'active', percentage: 40 }]);
});

it('does not interrupt a running download', async () => {
    const { maps } = await setUpDevice();

    await maps.refreshMaps();

    expect(offlinePacks[0].pause).not.toHaveBeenCalled();
});

it('restarts a running download when the token is renewed', async () => {
    const { device, maps } = await setUpDevice();

    device.userData.renewSession({ token: 'renewed-token', user: buildUser() });
    await maps.refreshMaps();

    expect(offlinePacks[0].pause).toHaveBeenCalledTimes(1);
    expect(offlinePacks[0].state).toBe('active');
});

it('keeps the pack of a renamed property', async () => {
    const { syncChanges } = await setUpDevice();
    const [pack] = offlinePacks;

    await syncChanges({ properties: [buildProperty({ name: 'Renamed' })] });

    expect(offlinePacks).toEqual([pack]);
});

it('keeps the pack of an earlier boundary until its replacement is complete', async () => {
    const { maps, syncChanges } = await setUpDevice();
    offlinePacks[0].setProgress(100);

    await syncChanges({ properties: [ENLARGED_PROPERTY] });
    await maps.refreshMaps();
    expect(offlinePacks.map((pack) => pack.state)).toEqual(['complete', 'active']);

    const replacement = offlinePacks[1];
    replacement.setProgress(100);
    await maps.refreshMaps();
    expect(offlinePacks).toEqual([replacement]);
});

it('deletes the pack of a property that is gone', async () => {
    const { syncChanges } = await setUpDevice();

    await syncChanges({ properties: [] });

    expect(offlinePacks).toEqual([]);
});

it('deletes the packs, the ambient cache and the token header at sign-out', async () => {
    const { maps } = await setUpDevice({ user: PRO_USER });

    await maps.deleteMaps();

    expect(offlinePacks).toEqual([]);
    expect(OfflineManager.clearAmbientCache).toHaveBeenCalledTimes(1);
    expect(TransformRequestManager.clearHeaders).toHaveBeenCalledTimes(1);
});

it("deletes the packs that an earlier user's sign-out left behind", async () => {
    await setUpDevice();

    await setUpDevice({ user: buildUser({ id: randomUUID() }), properties: [] });

    expect(offlinePacks).toEqual([]);
    expect(OfflineManager.clearAmbientCache).toHaveBeenCalledTimes(1);
});

it('creates no pack from a refresh that outlasts the sign-out', async () => {
    const { maps } = await setUpDevice();

    await Promise.all([maps.refreshMaps(), maps.deleteMaps()]);

    expect(offlinePacks).toEqual([]);
});
