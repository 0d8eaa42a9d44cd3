import { createSquare, getVertices, toLatLon } from '@leeside/core/geo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { PropertyEditorScreen } from '../../src/components/PropertyEditor/PropertyEditorScreen';
import { buildProperty, buildStand } from '../support/builders';
import { dragMarker, loadMap, pressMap, pressMarker } from '../support/maplibre-actions';
import { renderOnDevice, renderWithProviders } from '../support/render';

const CENTER = { lat: 43.55, lon: -90.9 };
const BOUNDARY = createSquare(CENTER, 160);
const CORNERS = getVertices(BOUNDARY).map(toLatLon);
const VIEWPORT = { bounds: { west: -91, south: 43.5, east: -90.8, north: 43.6 }, zoom: 13 };

async function renderEditor(params, snapshot) {
    const result = await renderWithProviders(<PropertyEditorScreen route={{ params }} />, {
        snapshot,
    });
    await loadMap(VIEWPORT);
    return result;
}

async function drawCorners(corners) {
    for (const corner of corners) await act(async () => pressMap(corner));
}

async function pressButton(name) {
    await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function enterName(name) {
    await act(async () => fireEvent.changeText(screen.getByLabelText('Property name'), name));
}

beforeEach(() => jest.clearAllMocks());

describe('drawing a boundary', () => {
    it('displays the live acreage', async () => {
        await renderEditor();
        await drawCorners(CORNERS);
        expect(screen.getByText('160 acres')).toBeOnTheScreen();
    });

    it('undoes the last vertex', async () => {
        await renderEditor();
        await drawCorners(CORNERS);
        await pressButton('Undo');
        expect(screen.getByText('80 acres')).toBeOnTheScreen();
    });

    it('moves a dragged vertex', async () => {
        await renderEditor();
        await drawCorners(CORNERS);
        await act(async () => dragMarker('Corner 1', { ...CORNERS[0], lon: CENTER.lon }));
        expect(screen.getByText('120 acres')).toBeOnTheScreen();
    });

    it('removes the selected vertex', async () => {
        await renderEditor();
        await drawCorners(CORNERS);
        pressMarker('Corner 2');
        await pressButton('Remove corner');
        expect(screen.getByText('80 acres')).toBeOnTheScreen();
    });

    it('says how to remove a selected vertex', async () => {
        await renderEditor();
        await drawCorners(CORNERS);
        pressMarker('Corner 2');
        expect(screen.getByText(/^Tap the trash can to remove this corner/)).toBeOnTheScreen();
    });

    it('gives the reason for an invalid shape', async () => {
        await renderEditor();
        await drawCorners([CORNERS[0], CORNERS[2], CORNERS[1], CORNERS[3]]);
        expect(screen.getByText(/crosses itself/)).toBeOnTheScreen();
    });

    it('restores a half-drawn boundary after a restart', async () => {
        const { device, unmount } = await renderEditor();
        await drawCorners(CORNERS.slice(0, 3));
        unmount();
        await device.launchApp();
        await renderOnDevice(<PropertyEditorScreen route={{}} />, device);
        expect(screen.getByText('80 acres')).toBeOnTheScreen();
    });
});

describe('saving', () => {
    it('stores the property with the state of its centroid', async () => {
        const { getRecords } = await renderEditor();
        await drawCorners(CORNERS);
        await enterName(' Home Farm ');
        await pressButton('Save property');
        expect(getRecords('properties')).toMatchObject([
            { name: 'Home Farm', state: 'WI', boundary: BOUNDARY },
        ]);
    });

    it('asks for the rut region in Alabama', async () => {
        const { getRecords } = await renderEditor();
        await drawCorners(getVertices(createSquare({ lat: 31.7, lon: -87.8 }, 160)).map(toLatLon));
        await enterName('River Camp');
        await pressButton('Save property');
        await act(async () => fireEvent.press(screen.getByText('Southwest Alabama')));
        expect(getRecords('properties')).toMatchObject([
            { state: 'AL', rutRegion: 'Southwest Alabama' },
        ]);
    });

    it('requires a name', async () => {
        await renderEditor();
        await drawCorners(CORNERS);
        await pressButton('Save property');
        expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    });

    it('names the stands that a new boundary leaves outside', async () => {
        const property = buildProperty({ boundary: BOUNDARY });
        const stand = buildStand({ propertyId: property.id, name: 'Oak Saddle', ...CORNERS[0] });
        await renderEditor(
            { propertyId: property.id },
            { properties: [property], stands: [stand] }
        );
        await act(async () => dragMarker('Corner 1', { ...CORNERS[0], lon: CENTER.lon }));
        await pressButton('Save boundary');
        expect(screen.getByText(/leaves out Oak Saddle/)).toBeOnTheScreen();
    });
});

describe('device location', () => {
    it('is not requested on open', async () => {
        await renderEditor();
        expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    });

    it('is hidden once denied', async () => {
        await renderEditor();
        await pressButton('My location');
        expect(screen.queryByRole('button', { name: 'My location' })).toBeNull();
    });
});
