import { act, screen } from '@testing-library/react-native';
import { buildBuck, buildBuckYear } from '../support/builders';
import { pressButton } from '../support/render-app';
import { fillField, openBuck } from '../support/vault';

jest.useFakeTimers();

const RECORDS = { bucks: [buildBuck({ source: 'harvested' })], buckYears: [buildBuckYear()] };
const ANTLER_TEXTS = {
    beam: '22 3/8',
    G1: '4',
    G2: '9-1/8',
    H1: '4.5',
    H2: '4',
    H3: '4',
    H4: '3¼',
};

async function fillSheet(): Promise<void> {
    await pressButton('Tape his rack');
    await fillField('Inside spread', '17');
    for (const [label, text] of Object.entries(ANTLER_TEXTS)) {
        await fillField(`Left ${label}`, text);
        await fillField(`Right ${label}`, text);
    }
}

test('a buck on camera has no tape sheet', async () => {
    await openBuck();

    expect(screen.queryByText('Tape his rack')).toBeNull();
});

test('the gross score follows what is typed', async () => {
    await openBuck(RECORDS);
    await pressButton('Tape his rack');
    await fillField('Inside spread', '17');
    await fillField('Left beam', '22⅜');

    expect(screen.getByText('39 3/8″')).toBeOnTheScreen();
});

test('centimeters are scored in inches', async () => {
    const device = await openBuck(RECORDS);
    await act(() => device.userData.values.setValue('units', 'metric'));
    await pressButton('Tape his rack');
    await fillField('Left beam', '50.8');

    expect(screen.getByText('20″')).toBeOnTheScreen();
});

test('a saved sheet is charted as taped', async () => {
    await openBuck(RECORDS);
    await fillSheet();
    await pressButton('Save sheet');

    expect(screen.getByLabelText('2025: taped, 119 4/8 inches')).toBeOnTheScreen();
});

test('an unreadable measure blocks the save and shows an example', async () => {
    const device = await openBuck(RECORDS);
    await fillSheet();
    await fillField('Left H1', '43/8');
    await pressButton('Save sheet');

    expect(screen.getByRole('alert')).toHaveTextContent('Write it like 4 3/8.');
    expect(device.getRecords('buckYears')).toMatchObject([{ measurements: null }]);
});

test('changing the year of a sheet moves it', async () => {
    const device = await openBuck(RECORDS);
    await fillSheet();
    await pressButton('Save sheet');
    const [{ measurements }] = device.getRecords('buckYears');

    await pressButton('Edit tape sheet');
    await pressButton('One year earlier');
    await pressButton('Save sheet');

    expect(device.getRecords('buckYears')).toMatchObject([
        { year: 2025, measurements: null },
        { year: 2024, measurements },
    ]);
});
