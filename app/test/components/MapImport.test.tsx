import { getVertices } from '@leeside/core/geo';
import type { Position, Snapshot } from '@leeside/core/model';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import {
    buildGpx,
    buildGpxArea,
    buildTrack,
    buildWaypoint,
    createWalk,
    encodeText,
    FARM_CORNERS,
    getPosition,
    listCorners,
} from '../../../core/test/support/map-files';
import { MapImportScreen } from '../../src/components/MapImport/MapImportScreen';
import { readDocumentBytes } from '../../src/services/document-bytes';
import { buildProperty, buildStand, PROPERTY_ID } from '../support/builders';
import { renderWithProviders } from '../support/render';

jest.mock('expo-document-picker');
jest.mock('../../src/services/document-bytes');
jest.useFakeTimers();

const WAIT_OPTIONS = { timeout: 20_000 };
const BOUNDARY = buildGpxArea('Miller Farm', FARM_CORNERS);
const STAND = buildWaypoint('Oak blind');
const FARM_FILE = buildGpx(BOUNDARY, STAND, buildGpxArea('Thicket', listCorners(100, 0, 165)));

async function pressControl(role: string, name: string | RegExp) {
    const control = await screen.findByRole(role, { name }, WAIT_OPTIONS);
    await act(async () => fireEvent.press(control));
}

function findText(text: string | RegExp) {
    return screen.findByText(text, undefined, WAIT_OPTIONS);
}

async function openFile(text: string, snapshot: Partial<Snapshot> = {}, size = text.length) {
    const asset = { name: 'farm.gpx', uri: 'file:///cache/farm.gpx', lastModified: 0, size };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    jest.mocked(readDocumentBytes).mockResolvedValue(encodeText(text));
    const route = { key: 'import', name: 'MapImport', params: undefined } as const;
    const app = await renderWithProviders(<MapImportScreen route={route} />, { snapshot });
    await pressControl('button', 'Choose a file');

    async function saveImport() {
        await pressControl('button', /import (\d+ item|the boundary)/i);
        await waitFor(() => expect(app.navigationActions.at(-1)?.type).toBe('RESET'), WAIT_OPTIONS);
    }
    return { ...app, saveImport };
}

async function reviewFile(text: string, snapshot?: Partial<Snapshot>) {
    const app = await openFile(text, snapshot);
    await pressControl('button', 'Continue');
    return app;
}

afterEach(() => jest.clearAllMocks());

describe('choosing a file', () => {
    it('shows why a file is refused', async () => {
        await openFile(buildGpx());
        expect(await findText(/has no pins, lines or areas/)).toBeOnTheScreen();
    });

    it('refuses an oversized file without loading it', async () => {
        await openFile(FARM_FILE, {}, 900_000_000);
        expect(await findText(/over 20 MB/)).toBeOnTheScreen();
        expect(readDocumentBytes).not.toHaveBeenCalled();
    });

    it('says what to do when the file cannot be opened', async () => {
        jest.mocked(readDocumentBytes).mockRejectedValueOnce(new Error('ENOENT'));
        await openFile(FARM_FILE);
        expect(await findText(/download it first/)).toBeOnTheScreen();
    });

    it('shows no error when the picker is canceled', async () => {
        jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
        await openFile(FARM_FILE);
        expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
        expect(screen.queryByRole('alert')).toBeNull();
    });
});

describe('a new property', () => {
    it('is saved with its items without a connection', async () => {
        const { saveImport, getRecords } = await reviewFile(FARM_FILE);
        await saveImport();
        const [{ id: propertyId, name, state }] = getRecords('properties');
        expect({ name, state }).toEqual({ name: 'Miller Farm', state: 'WI' });
        expect(getRecords('stands')).toMatchObject([
            { propertyId, name: 'Oak blind', type: 'blind' },
        ]);
        expect(getRecords('features')).toMatchObject([{ propertyId, kind: 'bedding' }]);
    });

    it('takes the outline that the user picks', async () => {
        const parcel = buildGpxArea('East parcel', listCorners(200, 900));
        const { saveImport, getRecords } = await openFile(buildGpx(BOUNDARY, parcel));
        await pressControl('button', /^Boundary/);
        await pressControl('radio', /^East parcel/);
        await pressControl('button', 'Continue');
        await saveImport();
        expect(getRecords('properties')).toMatchObject([
            { name: 'East parcel', acres: expect.closeTo(9.9, 1) },
        ]);
    });

    it('offers to simplify a long outline, with the change in area', async () => {
        const { saveImport, getRecords } = await openFile(
            buildGpx(buildTrack('Walk', createWalk(2000)))
        );
        expect(await findText(/has [\d,]+ corners.* covers [\d.]+ acres more/)).toBeOnTheScreen();
        await pressControl('button', 'Simplify and continue');
        await saveImport();
        expect(getVertices(getRecords('properties')[0].boundary).length).toBeLessThanOrEqual(200);
    });

    it('gets a box as its boundary from a file of pins', async () => {
        await openFile(buildGpx(STAND));
        expect(await findText(/The box stands in for your boundary/)).toBeOnTheScreen();
    });

    it('asks for the rut region in Texas', async () => {
        const corners = FARM_CORNERS.map(([lon, lat]): Position => [lon - 8, lat - 13]);
        const { saveImport, getRecords } = await reviewFile(
            buildGpx(buildGpxArea('Ranch', corners))
        );
        await pressControl('radio', /^Trans-Pecos/);
        await saveImport();
        expect(getRecords('properties')).toMatchObject([{ state: 'TX', rutRegion: 'Trans-Pecos' }]);
    });

    it('opens the Paywall at the property limit', async () => {
        const file = buildGpx(buildGpxArea('Second farm', listCorners(800, 5000)));
        const { navigationActions } = await reviewFile(file, { properties: [buildProperty()] });
        expect(navigationActions).toMatchObject([
            { payload: { name: 'Paywall', params: { limit: 'properties' } } },
        ]);
    });

    it('is not saved in part when the phone is full', async () => {
        const { device, getRecords } = await reviewFile(FARM_FILE);
        device.storage.isFull = true;
        await pressControl('button', /import 2 items/);
        expect(await findText(/out of space/)).toBeOnTheScreen();
        expect(getRecords('properties')).toEqual([]);
    });
});

describe('the review', () => {
    const FIVE_STAND_FILE = buildGpx(
        BOUNDARY,
        ...[1, 2, 3, 4, 5].map((number) =>
            buildWaypoint(`Stand ${number}`, getPosition(50 * number, 0))
        )
    );

    it('saves the suggested winds that it shows', async () => {
        const { saveImport, getRecords } = await reviewFile(FARM_FILE);
        expect(await findText('Blind · WNW to ENE')).toBeOnTheScreen();
        await saveImport();
        expect(getRecords('stands')[0].goodWinds.join(' ')).toBe('N NNE NE ENE WNW NW NNW');
    });

    it('says when the winds are only a guess', async () => {
        await reviewFile(buildGpx(BOUNDARY, STAND));
        expect(await findText('A guess: common fall winds')).toBeOnTheScreen();
    });

    it('saves the edits to a stand', async () => {
        const { saveImport, getRecords } = await reviewFile(FARM_FILE);
        await pressControl('button', /^Oak blind/);
        await pressControl('checkbox', 'S');
        await pressControl('radio', 'Hang-on');
        await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), ' Big oak '));
        await pressControl('button', 'Done');
        await saveImport();
        expect(getRecords('stands')).toMatchObject([
            { name: 'Big oak', type: 'hang-on', goodWinds: expect.arrayContaining(['N', 'S']) },
        ]);
    });

    it('asks for the kind of an unrecognized area when it is checked', async () => {
        const { saveImport, getRecords } = await reviewFile(
            buildGpx(BOUNDARY, buildGpxArea('Area 7', listCorners(50)))
        );
        await pressControl('checkbox', 'Import Area 7');
        await pressControl('radio', 'Sanctuary');
        await pressControl('button', 'Done');
        await saveImport();
        expect(getRecords('features')).toMatchObject([{ name: 'Area 7', kind: 'sanctuary' }]);
    });

    it('names the stands past the free limit', async () => {
        await reviewFile(FIVE_STAND_FILE);
        await pressControl('tab', 'Left out, 2');
        expect(screen.getByText('Past the free plan’s stand limit.')).toBeOnTheScreen();
        expect(screen.getByText('Stand 4 · Stand 5')).toBeOnTheScreen();
    });

    it('lets a free user choose which stands to keep', async () => {
        const { saveImport, getRecords } = await reviewFile(FIVE_STAND_FILE);
        await pressControl('button', 'None');
        await pressControl('checkbox', 'Import Stand 5');
        await saveImport();
        expect(getRecords('stands')).toMatchObject([{ name: 'Stand 5' }]);
    });

    it('adds only what an existing property lacks', async () => {
        const snapshot = { properties: [buildProperty()], stands: [buildStand()] };
        const { saveImport, getRecords } = await reviewFile(FARM_FILE, snapshot);
        await saveImport();
        expect(getRecords('stands')).toHaveLength(1);
        expect(getRecords('features')).toMatchObject([
            { propertyId: PROPERTY_ID, name: 'Thicket' },
        ]);
    });
});
