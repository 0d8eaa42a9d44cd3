import { Platform } from 'react-native';
import {
    getCurrentLocation,
    getLocationPermission,
    requestLocationPermission,
} from '../../src/services/location.service';
import {
    buildPermission,
    getCurrentPositionAsync,
    getForegroundPermissionsAsync,
    requestForegroundPermissionsAsync,
} from '../support/location';

describe('a denied permission that Android can ask for again', () => {
    async function answerPrompt(status: string) {
        requestForegroundPermissionsAsync.mockResolvedValue(buildPermission(status));
        await requestLocationPermission();
    }

    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'android');
        getForegroundPermissionsAsync.mockResolvedValue(buildPermission('denied', true));
    });

    it('is undetermined after a one-time grant', async () => {
        await answerPrompt('granted');
        expect(await getLocationPermission()).toBe('undetermined');
    });

    it('stays denied after the user declines', async () => {
        await answerPrompt('denied');
        expect(await getLocationPermission()).toBe('denied');
    });
});

test.each([
    [30, { lat: 43.5, lon: -90.8 }],
    [2000, null],
])('a fix that is accurate to %d m resolves to %j', async (accuracy, expectedLocation) => {
    const coords = { latitude: 43.5, longitude: -90.8, accuracy };
    getCurrentPositionAsync.mockResolvedValue({ coords });
    expect(await getCurrentLocation()).toEqual(expectedLocation);
});
