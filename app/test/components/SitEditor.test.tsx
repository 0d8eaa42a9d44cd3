import type { HuntLog } from '@leeside/core/model';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SitEditorScreen } from '../../src/components/Sit/SitEditorScreen';
import type { RootStackParamList } from '../../src/navigation/routes';
import {
    buildForecast,
    buildHunt,
    buildProperty,
    buildStand,
    PROPERTY_ID,
    STAND_ID,
} from '../support/builders';
import { renderWithProviders } from '../support/render';

/** Parses a date and time in the property's zone, which is on standard time in these tests. */
function parsePropertyTime(localDateTime: string): Date {
    return new Date(`${localDateTime}-06:00`);
}

function renderEditor(
    params: Partial<RootStackParamList['SitEditor']> = {},
    hunts: HuntLog[] = []
) {
    return renderWithProviders(
        <SitEditorScreen
            route={{ key: 'editor', name: 'SitEditor', params: { standId: STAND_ID, ...params } }}
        />,
        {
            snapshot: { properties: [buildProperty()], stands: [buildStand()], hunts },
            forecasts: { [PROPERTY_ID]: buildForecast() },
            nowMs: parsePropertyTime('2026-11-10T11:00').getTime(),
        }
    );
}

async function pressButton(name: string | RegExp) {
    await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function enterText(label: string, text: string) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Opens the platform's picker for the field `label`, and returns the picker's props. */
async function openPicker(label: string) {
    await pressButton(new RegExp(`^${label}:`));
    return Platform.OS === 'android'
        ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
        : screen.getByTestId('date-time-picker').props;
}

async function pickValue(label: string, localDateTime: string) {
    const { onValueChange } = await openPicker(label);
    await act(async () => onValueChange({}, parsePropertyTime(localDateTime)));
    if (Platform.OS === 'ios') await pressButton('Done');
}

describe('a new sit', () => {
    test("defaults to this morning, and keeps that hour's forecast and score", async () => {
        const { getRecords } = await renderEditor();
        await pressButton('Save sit');

        expect(getRecords('hunts')).toMatchObject([
            {
                start: parsePropertyTime('2026-11-10T06:20').toISOString(),
                end: parsePropertyTime('2026-11-10T09:20').toISOString(),
                deerSeen: 0,
                notes: null,
                forecast: { windFromDeg: 315 },
                predictedScore: 83,
            },
        ]);
    });

    test('can be opened prefilled', async () => {
        const startMs = parsePropertyTime('2026-11-08T14:00').getTime();
        const endMs = parsePropertyTime('2026-11-08T17:10').getTime();
        await renderEditor({ initialInterval: { startMs, endMs } });

        for (const label of ['Date: Sun, Nov 8, 2026', 'Start: 2:00 PM', 'End: 5:10 PM']) {
            expect(screen.getByLabelText(label)).toBeOnTheScreen();
        }
    });

    test("opens its pickers in the property's time zone", async () => {
        await renderEditor();
        expect(await openPicker('Start')).toMatchObject({ timeZoneName: 'America/Chicago' });
    });

    test('combines the picked date and times', async () => {
        const { getRecords } = await renderEditor();
        await pickValue('Date', '2026-11-07T23:30');
        await pickValue('Start', '2025-01-15T14:05');
        await pickValue('End', '2025-01-15T17:20');
        await pressButton('Save sit');

        expect(getRecords('hunts')).toMatchObject([
            { start: '2026-11-07T20:05:00.000Z', end: '2026-11-07T23:20:00.000Z' },
        ]);
    });

    test('counts deer with the buttons', async () => {
        await renderEditor();
        await pressButton('One deer more');
        await pressButton('One deer more');
        await pressButton('One deer fewer');
        expect(screen.getByLabelText('Deer seen')).toHaveDisplayValue('1');
    });

    test.each([
        ['05:00', 'The end must be after the start.'],
        ['11:01', 'The sit can’t end in the future.'],
    ])('that ends at %s is refused', async (endTime, message) => {
        const { getRecords } = await renderEditor();
        await pickValue('End', `2026-11-10T${endTime}`);
        await pressButton('Save sit');

        expect(screen.getByRole('alert')).toHaveTextContent(message);
        expect(getRecords('hunts')).toEqual([]);
    });

    test('loses its error about the end when the date is corrected', async () => {
        await renderEditor();
        await pickValue('End', '2026-11-10T17:00');
        await pressButton('Save sit');
        await pickValue('Date', '2026-11-09T12:00');
        expect(screen.queryByRole('alert')).toBeNull();
    });

    test.each(['', '2.5', '-1', '1e2'])('with "%s" deer is refused', async (text) => {
        await renderEditor();
        await enterText('Deer seen', text);
        await pressButton('Save sit');
        expect(screen.getByRole('alert')).toHaveTextContent(/whole number/);
    });
});

describe('an existing sit', () => {
    const OVERNIGHT_SIT = buildHunt({
        start: parsePropertyTime('2025-11-20T22:00:30').toISOString(),
        end: parsePropertyTime('2025-11-21T01:00').toISOString(),
        predictedScore: 40,
    });
    const renderExistingSit = () => renderEditor({ huntId: OVERNIGHT_SIT.id }, [OVERNIGHT_SIT]);

    test('keeps its exact times and its prediction when only the notes change', async () => {
        const { getRecords } = await renderExistingSit();
        await enterText('Notes', 'Eight-point on the bench');
        await pressButton('Save sit');

        expect(getRecords('hunts')).toMatchObject([
            { ...OVERNIGHT_SIT, version: 2, notes: 'Eight-point on the bench' },
        ]);
    });

    test('is deleted after a confirmation', async () => {
        const { getRecords } = await renderExistingSit();
        await pressButton('Delete sit');
        await pressButton('Delete');
        expect(getRecords('hunts')).toEqual([]);
    });
});
