import type { Property } from '@leeside/core/model';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PropertySettingsScreen } from '../../src/components/PropertySettings/PropertySettingsScreen';
import { buildProperty, PROPERTY_ID } from '../support/builders';
import { createInMemoryApi, createSharedProperty } from '../support/online';
import { renderOnDevice, renderWithProviders } from '../support/render';

function createScreen(propertyId: string) {
    const route = { key: 'settings', name: 'PropertySettings', params: { propertyId } } as const;
    return <PropertySettingsScreen route={route} />;
}

function renderSettings(fields: Partial<Property> = {}) {
    const snapshot = { properties: [buildProperty(fields)] };
    return renderWithProviders(createScreen(PROPERTY_ID), { snapshot });
}

async function renderOnlineSettings() {
    const { owner, propertyId } = await createSharedProperty(createInMemoryApi().handleRequest);
    return renderOnDevice(createScreen(propertyId), owner);
}

async function pressControl(role: string, name: string | RegExp) {
    await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

async function enterText(label: string, text: string) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

const saveChanges = () => pressControl('button', 'Save changes');

describe('editing', () => {
    it('saves the name and legal light without a connection', async () => {
        const { getRecords } = await renderSettings();
        await enterText('Property name', ' Back Forty ');
        await enterText('After sunset', '0');
        await saveChanges();
        expect(getRecords('properties')).toMatchObject([
            { name: 'Back Forty', minutesBeforeSunrise: 30, minutesAfterSunset: 0 },
        ]);
    });

    it.each(['', '121', '-5', '7.5'])('refuses the legal light offset "%s"', async (text) => {
        await renderSettings();
        await enterText('Before sunrise', text);
        await saveChanges();
        expect(screen.getByText('Enter legal light as 0 to 120 whole minutes.')).toBeOnTheScreen();
    });

    it('saves a rut region', async () => {
        const { getRecords } = await renderSettings({ state: 'TX' });
        await pressControl('button', /^Region/);
        await pressControl('radio', /^Trans-Pecos/);
        await saveChanges();
        expect(getRecords('properties')).toMatchObject([{ rutRegion: 'Trans-Pecos' }]);
    });

    it('drops the region when the state changes', async () => {
        const { getRecords } = await renderSettings({ state: 'TX', rutRegion: 'Trans-Pecos' });
        await pressControl('button', 'State: Texas');
        await enterText('Search', 'Georgia');
        await pressControl('radio', 'Georgia');
        await saveChanges();
        expect(getRecords('properties')).toMatchObject([{ state: 'GA', rutRegion: null }]);
    });

    it('starts the owner’s date at the middle of the calendar’s peak', async () => {
        const { getRecords } = await renderSettings({ state: 'MS' });
        await pressControl('radio', 'My own date');
        await saveChanges();
        expect(getRecords('properties')).toMatchObject([{ rutPeakDate: '01-01' }]);
    });

    it('clears the owner’s date on a return to the calendar', async () => {
        const { getRecords } = await renderSettings({ rutPeakDate: '11-12' });
        await pressControl('radio', 'Calendar');
        await saveChanges();
        expect(getRecords('properties')).toMatchObject([{ rutPeakDate: null }]);
    });
});

describe('deleting', () => {
    it('first says what will be removed, and for whom', async () => {
        await renderOnlineSettings();
        await pressControl('button', 'Delete property');
        expect(screen.getByText(/1 stand, .* for you and 1 member\./)).toBeOnTheScreen();
    });

    it.each([
        ['Delete', 0],
        ['Cancel', 1],
    ])('after %s, leaves %i properties', async (answer, expectedCount) => {
        const { getRecords } = await renderOnlineSettings();
        await pressControl('button', 'Delete property');
        await pressControl('button', answer);
        expect(getRecords('properties')).toHaveLength(expectedCount);
    });

    it('says that it needs a connection', async () => {
        await renderSettings();
        await pressControl('button', 'Delete property');
        await pressControl('button', 'Delete');
        expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
    });
});
