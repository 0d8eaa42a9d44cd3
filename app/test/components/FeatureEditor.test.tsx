import { createSquare, getDestination, getVertices, toLatLon, toPosition } from '@leeside/core/geo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { FeatureEditorScreen } from '../../src/components/FeatureEditor/FeatureEditorScreen';
import { buildFeature, buildProperty, PROPERTY_CENTER, PROPERTY_ID } from '../support/builders';
import { PROPERTY_VIEWPORT } from '../support/map-fixtures';
import { dragMarker, loadMap, pressMap } from '../support/maplibre-actions';
import { renderOnDevice, renderWithProviders } from '../support/render';

jest.mock('../../src/services/location.service');

const ZONE = createSquare(PROPERTY_CENTER, 3);
const CORNERS = getVertices(ZONE).map(toLatLon);
const TRAIL = buildFeature();
const REMOTE_PROPERTY = buildProperty({
    id: '00000000-0000-4000-8000-0000000000aa',
    name: 'River Lease',
    boundary: createSquare(getDestination(PROPERTY_CENTER, 0, 20_000), 80),
});

function createScreen(params = {}) {
    return <FeatureEditorScreen route={{ params: { propertyId: PROPERTY_ID, ...params } }} />;
}

async function renderEditor(params = {}, features = [TRAIL]) {
    const result = await renderWithProviders(createScreen(params), {
        snapshot: { properties: [buildProperty(), REMOTE_PROPERTY], features },
    });
    await loadMap(PROPERTY_VIEWPORT);
    return result;
}

async function tapVertices(locations) {
    for (const location of locations) await act(async () => pressMap(location));
}

async function pressControl(name, role = 'button') {
    await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

async function enterName(name) {
    await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), name));
}

describe('drawing', () => {
    it('saves a trail as a line through the tapped points', async () => {
        const { getRecords } = await renderEditor({}, []);
        await tapVertices(CORNERS);
        await enterName(' Creek Path ');

        await pressControl('Save trail');

        const geometry = { type: 'LineString', coordinates: getVertices(ZONE) };
        expect(getRecords('features')).toMatchObject([
            { propertyId: PROPERTY_ID, kind: 'trail', name: 'Creek Path', geometry },
        ]);
    });

    it.each(['Food', 'Bedding', 'Sanctuary', 'Parking'])(
        'closes the tapped points into a %s zone',
        async (label) => {
            const { getRecords } = await renderEditor({}, []);
            await tapVertices(CORNERS);

            await pressControl(label, 'radio');
            await pressControl('Save zone');

            expect(getRecords('features')).toMatchObject([
                { kind: label.toLowerCase(), geometry: ZONE },
            ]);
        }
    );

    it('displays the live area', async () => {
        await renderEditor({ kind: 'food' });

        await tapVertices(CORNERS);

        expect(screen.getByText('Food · 3 acres')).toBeOnTheScreen();
    });

    it('gives an unnamed zone the next free name', async () => {
        const existingZone = buildFeature({ kind: 'food', name: 'Food 1' });
        const { getRecords } = await renderEditor({ kind: 'food' }, [existingZone]);
        await tapVertices(CORNERS);

        await pressControl('Save zone');

        expect(getRecords('features').map(({ name }) => name)).toEqual(['Food 1', 'Food 2']);
    });

    it('refuses an outline that crosses itself', async () => {
        await renderEditor({ kind: 'food' });

        await tapVertices([CORNERS[0], CORNERS[2], CORNERS[1], CORNERS[3]]);

        expect(screen.getByText(/The outline crosses itself/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Save zone' })).toBeDisabled();
    });

    it('refuses a name over 60 characters', async () => {
        const { getRecords } = await renderEditor({}, []);
        await tapVertices(CORNERS);
        await enterName('x'.repeat(61));

        await pressControl('Save trail');

        expect(screen.getByText('Use at most 60 characters.')).toBeOnTheScreen();
        expect(getRecords('features')).toEqual([]);
    });

    it('restores a half-drawn zone after a restart', async () => {
        const { device, unmount } = await renderEditor({ kind: 'bedding' });
        await tapVertices(CORNERS.slice(0, 2));
        unmount();

        await device.launchApp();
        await renderOnDevice(createScreen(), device);

        expect(screen.getAllByLabelText(/^Corner \d$/)).toHaveLength(2);
        expect(screen.getByRole('radio', { name: 'Bedding' })).toBeChecked();
    });
});

describe('editing', () => {
    it('renames a trail', async () => {
        const { getRecords } = await renderEditor({ featureId: TRAIL.id });

        await enterName('Old Road');
        await pressControl('Save trail');

        expect(getRecords('features')).toMatchObject([{ id: TRAIL.id, name: 'Old Road' }]);
    });

    it('reshapes a trail', async () => {
        const { getRecords } = await renderEditor({ featureId: TRAIL.id });

        await act(async () => dragMarker('Point 2', CORNERS[0]));
        await pressControl('Save trail');

        expect(getRecords('features')[0].geometry.coordinates).toEqual(
            [PROPERTY_CENTER, CORNERS[0]].map(toPosition)
        );
    });

    it('deletes a trail only after confirmation', async () => {
        const { getRecords } = await renderEditor({ featureId: TRAIL.id });

        await pressControl('Delete');
        expect(getRecords('features')).toHaveLength(1);

        await pressControl('Delete trail');
        expect(getRecords('features')).toEqual([]);
    });

    it('says so when the trail was deleted before the editor opened', async () => {
        await renderWithProviders(createScreen({ featureId: TRAIL.id }), {
            snapshot: { properties: [buildProperty()] },
        });

        expect(screen.getByText('This trail or zone is gone')).toBeOnTheScreen();
    });
});

describe('moving to another property', () => {
    async function selectRemoteProperty() {
        const result = await renderEditor({ featureId: TRAIL.id });
        await pressControl('Property: Home Farm');
        await pressControl(/River Lease/, 'radio');
        return result;
    }

    it('warns that the trail is far from it', async () => {
        await selectRemoteProperty();

        expect(screen.getByText(/^12\.\d mi off the property/)).toBeOnTheScreen();
    });

    it("saves the trail there and opens that property's map on it", async () => {
        const { getRecords, navigationActions } = await selectRemoteProperty();

        await pressControl('Save trail');

        expect(getRecords('features')).toMatchObject([
            { propertyId: REMOTE_PROPERTY.id, geometry: TRAIL.geometry },
        ]);
        expect(navigationActions.at(-1)?.payload).toMatchObject({
            name: 'PropertyHome',
            params: { propertyId: REMOTE_PROPERTY.id, params: { focus: { featureId: TRAIL.id } } },
        });
    });
});

describe('on a short phone', () => {
    const defaultWindow = Dimensions.get('window');
    beforeAll(() => Dimensions.set({ window: { ...defaultWindow, height: 640 } }));
    afterAll(() => Dimensions.set({ window: defaultWindow }));

    it('shows the name field only after "Details" is pressed', async () => {
        await renderEditor();
        expect(screen.queryByLabelText('Name')).toBeNull();

        await pressControl('Details');

        expect(screen.getByLabelText('Name')).toBeOnTheScreen();
    });
});
