import { containsPoint, createPolygon, createSquare, getDestination } from '@leeside/core/geo';
import { FEATURE_KINDS } from '@leeside/core/model';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { describeFeature, getBadgeLocation } from '../../src/components/Features';
import { FEATURE_SYMBOLS } from '../../src/components/Features/feature-symbols';
import { FeaturesScreen } from '../../src/components/Features/FeaturesScreen';
import { MapTab } from '../../src/components/MapTab/MapTab';
import { FEATURE_COLORS, MAP_COLORS } from '../../src/theme/map-colors';
import { buildFeature, buildProperty, PROPERTY_CENTER, PROPERTY_ID } from '../support/builders';
import { DONE_RUN, PROPERTY_VIEWPORT, renderMapTab, RIDGE_ANALYSIS } from '../support/map-fixtures';
import { setCameraStop } from '../support/maplibre';
import { listDrawnGeometries, loadMap, pressMarker } from '../support/maplibre-actions';
import { createInMemoryApi, createSharedProperty } from '../support/online';
import { renderOnDevice, renderWithProviders } from '../support/render';

jest.mock('../../src/services/location.service');
jest.useFakeTimers();

const OTHER_USER_ID = '00000000-0000-4000-8000-0000000000bb';
const JOINED_PROPERTY = buildProperty({ role: 'member', ownerId: OTHER_USER_ID });
const TRAIL = buildFeature();
const OTHER_USER_ZONE = buildFeature({ kind: 'food', name: 'Beans', userId: OTHER_USER_ID });

function createList(propertyId = PROPERTY_ID, navigation = {}) {
    return <FeaturesScreen navigation={navigation} route={{ params: { propertyId } }} />;
}

function renderList(features, property = buildProperty()) {
    return renderWithProviders(createList(), { snapshot: { properties: [property], features } });
}

describe('the list', () => {
    it('starts a drawing of the chosen kind from its empty state', async () => {
        const replace = jest.fn();
        await renderWithProviders(createList(PROPERTY_ID, { replace }), {
            snapshot: { properties: [buildProperty()] },
        });

        fireEvent.press(screen.getByText('Sanctuary'));

        expect(replace).toHaveBeenCalledWith('FeatureEditor', {
            propertyId: PROPERTY_ID,
            kind: 'sanctuary',
        });
    });

    it('opens the map on a zone that lies far outside the boundary', async () => {
        const geometry = createSquare(getDestination(PROPERTY_CENTER, 90, 50_000), 2);
        const zone = buildFeature({ kind: 'food', geometry });
        const { navigationActions } = await renderList([TRAIL, zone]);

        fireEvent.press(screen.getByText(/^30\.\d mi off the property$/));

        expect(navigationActions[0].payload).toMatchObject({
            params: { screen: 'Map', params: { focus: { featureId: zone.id } } },
        });
    });

    it('lets the owner edit what a member added', async () => {
        await renderList([OTHER_USER_ZONE]);

        expect(screen.getByRole('button', { name: 'Edit Beans' })).toBeOnTheScreen();
    });

    it('lets a member edit only what they added', async () => {
        await renderList([TRAIL, OTHER_USER_ZONE], JOINED_PROPERTY);

        expect(screen.getByRole('button', { name: 'Edit Logging Road' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Edit Beans' })).toBeNull();
    });

    it('marks a change that is waiting to be sent', async () => {
        const { device } = await renderList([TRAIL]);

        await act(() => device.writes.updateRecord('features', TRAIL.id, { name: 'Old Road' }));

        expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
    });

    it('marks a change that the server refused', async () => {
        const transport = createInMemoryApi().handleRequest;
        const { owner, member, propertyId, trailId } = await createSharedProperty(transport);
        await owner.writes.updateRecord('features', trailId, { name: 'North Road' });
        await owner.syncNow();
        await member.writes.updateRecord('features', trailId, { name: 'South Road' });
        await member.syncNow();

        await renderOnDevice(createList(propertyId), member);

        expect(screen.getByText('Not accepted')).toBeOnTheScreen();
    });
});

describe('the Map tab', () => {
    it.each(FEATURE_KINDS)('draws a %s', async (kind) => {
        const feature = buildFeature({ kind });
        await renderMapTab({ features: [feature] });

        expect(listDrawnGeometries(FEATURE_COLORS[kind])).toEqual([feature.geometry]);
    });

    it('opens the editor from a tapped trail', async () => {
        const { navigationActions } = await renderMapTab({ features: [TRAIL], stands: [] });
        await loadMap({ ...PROPERTY_VIEWPORT, zoom: 16 });

        pressMarker('Trail: Logging Road');
        fireEvent.press(screen.getByRole('button', { name: 'Edit trail' }));

        expect(navigationActions[0].payload).toMatchObject({
            name: 'FeatureEditor',
            params: { featureId: TRAIL.id },
        });
    });

    it("tells a member who can change the owner's zone", async () => {
        await renderMapTab({
            properties: [JOINED_PROPERTY],
            features: [OTHER_USER_ZONE],
            stands: [],
        });
        await loadMap(PROPERTY_VIEWPORT);

        pressMarker('Food: Beans');

        expect(screen.getByText('Only the owner can change this.')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Edit zone' })).toBeNull();
    });

    it("leaves out a badge that would cover a stand's pin", async () => {
        await renderMapTab({ features: [OTHER_USER_ZONE] });
        await loadMap(PROPERTY_VIEWPORT);

        expect(screen.getByLabelText('Stand: Oak Saddle')).toBeOnTheScreen();
        expect(screen.queryByLabelText('Food: Beans')).toBeNull();
    });
});

describe('a focus in the route', () => {
    const Tabs = createBottomTabNavigator();

    async function renderFocusedMap(focus, features = []) {
        const property = buildProperty();
        await renderWithProviders(
            <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={() => null}>
                <Tabs.Screen name="Map" initialParams={{ focus }}>
                    {() => <MapTab property={property} />}
                </Tabs.Screen>
            </Tabs.Navigator>,
            {
                snapshot: { properties: [property], features, runs: [DONE_RUN] },
                analyses: { [PROPERTY_ID]: RIDGE_ANALYSIS },
            }
        );
        await loadMap(PROPERTY_VIEWPORT);
    }

    it('frames a zone that is 50 km away', async () => {
        const center = getDestination(PROPERTY_CENTER, 90, 50_000);
        const zone = buildFeature({ kind: 'food', geometry: createSquare(center, 2) });

        await renderFocusedMap({ featureId: zone.id }, [zone]);

        const [west, south, east, north] = setCameraStop.mock.lastCall[0].bounds;
        expect((west + east) / 2).toBeCloseTo(center.lon, 5);
        expect((south + north) / 2).toBeCloseTo(center.lat, 5);
    });

    it('draws and describes one corridor while the overlay is off', async () => {
        const [{ rank, path, description }] = RIDGE_ANALYSIS.corridors;

        await renderFocusedMap({ corridorRank: rank });

        expect(screen.getByText(description)).toBeOnTheScreen();
        expect(listDrawnGeometries(MAP_COLORS.corridor)).toEqual([
            { type: 'LineString', coordinates: path },
        ]);
    });
});

describe('symbols and labels', () => {
    it('gives each kind a line pattern of its own, apart from color', () => {
        const patterns = FEATURE_KINDS.map((kind) =>
            JSON.stringify(FEATURE_SYMBOLS[kind].strokes, ['width', 'dash'])
        );

        expect(new Set(patterns).size).toBe(FEATURE_KINDS.length);
    });

    it('puts the badge inside a horseshoe-shaped zone', () => {
        const offsets = [
            [0, 0],
            [9, 0],
            [9, 9],
            [8, 9],
            [8, 1],
            [1, 1],
            [1, 9],
            [0, 9],
        ];
        const horseshoe = createPolygon(offsets.map(([x, y]) => [-90 + x / 1e3, 43 + y / 1e3]));

        expect(containsPoint(horseshoe, getBadgeLocation(horseshoe))).toBe(true);
    });

    it('puts the badge halfway along a trail of uneven segments', () => {
        const coordinates = [43, 43.001, 43.01].map((lat) => [-90, lat]);

        expect(getBadgeLocation({ type: 'LineString', coordinates }).lat).toBeCloseTo(43.005, 6);
    });

    it.each([
        ['imperial', 'Parking · under 0.1 acres'],
        ['metric', 'Parking · under 0.1 ha'],
    ])('never rounds a small zone to zero in %s units', (units, expected) => {
        const geometry = createSquare(PROPERTY_CENTER, 0.02);

        expect(describeFeature({ kind: 'parking', geometry }, units)).toBe(expected);
    });
});
