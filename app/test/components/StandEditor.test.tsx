import { getDestination, toPosition } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { StandEditorScreen } from '../../src/components/StandEditor/StandEditorScreen';
import type { RootStackParamList } from '../../src/navigation/routes';
import { getCurrentLocation } from '../../src/services/location.service';
import { MAP_COLORS } from '../../src/theme/map-colors';
import {
    buildHunt,
    buildProperty,
    buildStand,
    PROPERTY_CENTER,
    PROPERTY_ID,
    STAND_ID,
} from '../support/builders';
import { dragMarker, listDrawnGeometries, pressMap } from '../support/maplibre-actions';
import { type RenderOptions, renderWithProviders } from '../support/render';
import { analyzeSanctuaryGround } from '../support/stand-fixtures';

jest.mock('../../src/services/location.service', () => ({
    getLocationPermission: async () => 'granted',
    requestLocationPermission: async () => 'granted',
    watchLocation: () => () => undefined,
    getCurrentLocation: jest.fn(),
}));

const NEARBY_POINT = getDestination(PROPERTY_CENTER, 90, 100);
const OUTSIDE_POINT = getDestination(PROPERTY_CENTER, 90, 2000);

function renderEditor(
    params: Partial<RootStackParamList['StandEditor']> = {},
    { snapshot, ...options }: RenderOptions = {}
) {
    const stands = params.standId ? [buildStand()] : [];
    return renderWithProviders(
        <StandEditorScreen
            route={{
                key: 'editor',
                name: 'StandEditor',
                params: { propertyId: PROPERTY_ID, ...params },
            }}
        />,
        { snapshot: { properties: [buildProperty()], stands, ...snapshot }, ...options }
    );
}

async function pressControl(name: string, role = 'button') {
    await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

async function enterText(label: string, text: string) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

describe('a new stand', () => {
    test('is saved with its name, point, type and winds', async () => {
        const { getRecords } = await renderEditor();
        await act(async () => pressMap(NEARBY_POINT));
        await enterText('Name', ' Creek Crossing ');
        await pressControl('Blind', 'radio');
        await pressControl('NW', 'checkbox');
        await pressControl('N', 'checkbox');
        await pressControl('Save stand');

        expect(getRecords('stands')).toMatchObject([
            { name: 'Creek Crossing', type: 'blind', goodWinds: ['N', 'NW'], ...NEARBY_POINT },
        ]);
    });

    test('asks only for its point until it is placed', async () => {
        await renderEditor();

        expect(screen.getByText('Tap the map to place it')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Save stand' })).toBeNull();
    });

    test('is placed among the other stands', async () => {
        await renderEditor({}, { snapshot: { stands: [buildStand(NEARBY_POINT)] } });

        expect(listDrawnGeometries(MAP_COLORS.stand, 'circle')).toEqual([
            { type: 'Point', coordinates: toPosition(NEARBY_POINT) },
        ]);
    });

    test('shows an error for each missing field and is not saved', async () => {
        const { getRecords } = await renderEditor();
        await act(async () => pressMap(NEARBY_POINT));
        await pressControl('Save stand');

        expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
            'Enter a name.',
            'Choose at least one good wind.',
        ]);
        expect(getRecords('stands')).toEqual([]);
    });

    test('is refused at once outside the boundary', async () => {
        await renderEditor();
        await act(async () => pressMap(OUTSIDE_POINT));
        expect(screen.getByRole('alert')).toHaveTextContent('Place the stand inside the boundary.');
    });

    test('can take suggested winds that keep scent off a sanctuary', async () => {
        await renderEditor({}, { analyses: { [PROPERTY_ID]: analyzeSanctuaryGround() } });
        await act(async () => pressMap(PROPERTY_CENTER));
        await pressControl('Use these');

        expect(screen.getAllByRole('checkbox', { checked: true }).length).toBeGreaterThan(0);
        expect(screen.getByRole('checkbox', { name: 'NW' })).not.toBeChecked();
    });

    test('can be saved as it was prefilled', async () => {
        const initialValues = { name: 'North Saddle', goodWinds: ['S' as const], ...NEARBY_POINT };
        const { getRecords } = await renderEditor({ initialValues });
        await pressControl('Save stand');
        expect(getRecords('stands')).toMatchObject([initialValues]);
    });
});

describe('placing at my location', () => {
    test('moves the stand to the device', async () => {
        jest.mocked(getCurrentLocation).mockResolvedValue(NEARBY_POINT);
        const { getRecords } = await renderEditor({ standId: STAND_ID });
        await pressControl('Place at my location');
        await pressControl('Save stand');
        expect(getRecords('stands')).toMatchObject([NEARBY_POINT]);
    });

    test.each([
        [OUTSIDE_POINT, /You are outside the boundary/],
        [null, /location is not available/],
    ])('explains why a fix of %j is not used', async (location, message) => {
        jest.mocked(getCurrentLocation).mockResolvedValue(location);
        await renderEditor();
        await pressControl('Place at my location');
        expect(screen.getByRole('alert')).toHaveTextContent(message);
    });

    test('a late fix does not undo a tap on the map', async () => {
        let resolveFix: (location: LatLon) => void;
        jest.mocked(getCurrentLocation).mockReturnValue(
            new Promise((resolve) => (resolveFix = resolve))
        );
        const { getRecords } = await renderEditor({ standId: STAND_ID });
        await pressControl('Place at my location');
        await act(async () => pressMap(NEARBY_POINT));
        await act(async () => resolveFix(PROPERTY_CENTER));
        await pressControl('Save stand');

        expect(getRecords('stands')).toMatchObject([NEARBY_POINT]);
    });
});

describe('an existing stand', () => {
    test('is moved by dragging its marker', async () => {
        const { getRecords } = await renderEditor({ standId: STAND_ID });
        await act(async () => dragMarker('Stand', NEARBY_POINT));
        await pressControl('Save stand');
        expect(getRecords('stands')).toMatchObject([{ id: STAND_ID, ...NEARBY_POINT }]);
    });

    test('loses a wind that is tapped again', async () => {
        await renderEditor({ standId: STAND_ID });
        await pressControl('NW', 'checkbox');
        expect(screen.getByRole('checkbox', { name: 'NW' })).not.toBeChecked();
    });

    test('stays open with its changes when the save fails', async () => {
        const { device, navigationActions } = await renderEditor({ standId: STAND_ID });
        await enterText('Name', 'White Oak');
        device.storage.isFull = true;
        await pressControl('Save stand');

        expect(screen.getByRole('alert')).toHaveTextContent(/space|full/i);
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('White Oak');
        expect(navigationActions).toEqual([]);
    });

    test('is deleted when it has no sits', async () => {
        const { getRecords } = await renderEditor({ standId: STAND_ID });
        await pressControl('Remove stand');
        await pressControl('Remove');
        expect(getRecords('stands')).toEqual([]);
    });

    test('is archived when it has sits', async () => {
        const snapshot = { hunts: [buildHunt()] };
        const { getRecords } = await renderEditor({ standId: STAND_ID }, { snapshot });
        await pressControl('Remove stand');
        expect(screen.getByText(/keeps its 1 sit\./)).toBeOnTheScreen();
        await pressControl('Remove');

        expect(getRecords('stands')).toMatchObject([{ archivedAt: expect.any(String) }]);
    });

    test('is kept when the removal is canceled', async () => {
        const { getRecords } = await renderEditor({ standId: STAND_ID });
        await pressControl('Remove stand');
        await pressControl('Cancel');
        expect(getRecords('stands')).toEqual([buildStand()]);
    });
});
