import { buildTimelines, type PhotoSize } from '@leeside/core/vault';
import { setUpServer } from '../../../api/test/support/fixtures';
import { endThrottleWindow, setRemainingAttempts } from '../../../api/test/support/throttles';
import { createImage } from '../../../api/test/support/vault';
import { registerDevice, TEST_PASSWORD } from '../../../app/test/support/online';
import { TestDevice, unreachableTransport } from '../../../app/test/support/test-device';
import { startRealApi } from '../support/real-api';

const api = setUpServer(startRealApi);
let file: Uint8Array;
let phone: TestDevice;
let tablet: TestDevice;
let buckId: string;

beforeAll(async () => {
    file = new Uint8Array(await createImage().jpeg().toBuffer());
});
beforeEach(async () => {
    phone = await registerDevice(api.transport);
    buckId = await phone.writes.createRecord('bucks', { name: 'Tank', source: 'camera' });
    tablet = new TestDevice(api.transport);
    await tablet.auth.signIn({ email: phone.userData.getUser().email, password: TEST_PASSWORD });
    await syncInTurn(phone, tablet);
});

/** Connects each device for one sync and its downloads. Between calls, devices are offline. */
async function syncInTurn(...devices: TestDevice[]): Promise<void> {
    for (const device of devices) {
        device.transport = api.transport;
        await device.syncNow();
        await device.userData.photos.refreshPhotos();
        device.transport = unreachableTransport;
    }
}

async function addYearWithPhoto({ writes }: TestDevice, estScore?: number): Promise<string> {
    const id = writes.createId();
    const [, photoId] = await writes.createRecords([
        { collection: 'buckYears', id, fields: { buckId, year: 2025, estScore } },
        { collection: 'photos', fields: { buckYearId: id }, file },
    ]);
    return photoId;
}

/** Requests the full size, and returns the size that the device can show. */
async function findShownSize(device: TestDevice, photoId: string): Promise<PhotoSize | undefined> {
    const { photos } = device.userData;
    await photos.loadPhoto(photoId, 'full').catch(() => undefined);
    return photos.findBestImage(photoId, 'full')?.size;
}

function listPhotoFiles(device: TestDevice, photoId: string): string[] {
    return [...device.storage.fileContents.keys()].filter((name) => name.includes(photoId));
}

test('a queued photo shows offline after a restart', async () => {
    const photoId = await addYearWithPhoto(phone);
    await phone.launchApp();

    expect(await findShownSize(phone, photoId)).toBe('full');
});

test('another device shows the thumbnail offline without having opened it', async () => {
    const photoId = await addYearWithPhoto(phone);
    await syncInTurn(phone, tablet);
    await tablet.launchApp();

    expect(await findShownSize(tablet, photoId)).toBe('thumbnail');
});

test('two devices that add the same year offline lose nothing', async () => {
    await addYearWithPhoto(phone, 120);
    await addYearWithPhoto(tablet, 135);
    await syncInTurn(phone, tablet, phone);

    const timelines = buildTimelines(phone.getRecords('buckYears'), phone.getRecords('photos'));
    expect(timelines.get(buckId)).toMatchObject([
        { year: 2025, photos: [{}, {}], scores: [{ inches: 135 }, { inches: 120 }] },
    ]);
});

test('an upload whose response is lost is stored once', async () => {
    const photoId = await addYearWithPhoto(phone);
    phone.transport = async (request) => {
        const response = await api.transport(request);
        return request.path === '/photos' ? unreachableTransport(request) : response;
    };
    await phone.syncNow();

    await syncInTurn(phone, tablet);

    expect(tablet.getRecords('photos')).toMatchObject([{ id: photoId }]);
    expect(phone.state.records.queue).toEqual([]);
});

describe('a queue that reaches the upload rate limit', () => {
    let photoIds: string[];

    beforeEach(async () => {
        photoIds = [await addYearWithPhoto(phone)];
        await syncInTurn(phone);
        await setRemainingAttempts(api.dataSource, 'photoUploadByUser', 1);
        for (let count = 0; count < 3; count++) photoIds.push(await addYearWithPhoto(phone));
        await syncInTurn(phone);
    });

    test('keeps the rest of its photos pending', () => {
        const syncStates = phone.getRecords('photos').map((photo) => photo.syncState);

        expect(syncStates).toEqual([undefined, undefined, 'pending', 'pending']);
    });

    test('sends them when the window ends, even after a restart', async () => {
        await phone.launchApp();
        await endThrottleWindow(api.dataSource, 'photoUploadByUser');

        await syncInTurn(phone, tablet);

        expect(tablet.getRecords('photos').map((photo) => photo.id)).toEqual(photoIds);
    });
});

test('a photo whose year was deleted elsewhere can be moved to another year', async () => {
    const buckYearId = await phone.writes.createRecord('buckYears', { buckId, year: 2024 });
    await syncInTurn(phone, tablet);
    await tablet.writes.deleteRecord('buckYears', buckYearId);
    await phone.writes.createRecords([{ collection: 'photos', fields: { buckYearId }, file }]);
    await syncInTurn(tablet, phone);
    const [refusedWrite] = phone.state.records.queue;

    const newYearId = await phone.writes.createRecord('buckYears', { buckId, year: 2025 });
    await phone.writes.restoreRecord(refusedWrite.id, { buckYearId: newYearId });
    await syncInTurn(phone, tablet);

    expect(tablet.getRecords('photos')).toMatchObject([{ buckYearId: newYearId }]);
});

test("deleting a buck deletes his photos' files on every device", async () => {
    const photoId = await addYearWithPhoto(phone);
    await syncInTurn(phone, tablet);
    expect(listPhotoFiles(tablet, photoId)).toHaveLength(1);

    await phone.writes.deleteRecord('bucks', buckId);
    await syncInTurn(phone, tablet);

    expect([phone, tablet].flatMap((device) => listPhotoFiles(device, photoId))).toEqual([]);
});

test('signing out deletes the cached photos', async () => {
    const photoId = await addYearWithPhoto(phone);
    await syncInTurn(phone);
    expect(listPhotoFiles(phone, photoId)).toHaveLength(1);

    await phone.auth.signOut();

    expect(listPhotoFiles(phone, photoId)).toEqual([]);
});
