import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildBuckYear } from '../support/builders';
import {
    requestMediaLibraryPermissionsAsync,
    setNextSelection,
    type LibraryPhoto,
} from '../support/photo-library';
import { pressButton } from '../support/render-app';
import { buildPhoto, fillField, openBuck, openVault } from '../support/vault';

jest.mock('expo-image-picker', () => require('../support/photo-library'));
jest.mock('expo-image-manipulator', () => require('../support/photo-library'));
jest.useFakeTimers();

const PHOTO_2022 = { takenAt: '2022:11:08 06:40:00' };
const PHOTO_2024 = { takenAt: '2024:10:30 17:05:00' };

async function startNewBuck(...photos: LibraryPhoto[]) {
    const device = await openVault();
    await pressButton('Add buck');
    await fillField('Name', 'Tank');
    setNextSelection(...photos);
    await pressButton('Choose photos');
    return device;
}

test('files each photo under the year of its date', async () => {
    const device = await startNewBuck(PHOTO_2022, PHOTO_2024, PHOTO_2022);
    await pressButton('Save buck');

    const getYear = (id: string) => device.getRecords('buckYears').find((item) => item.id === id);
    const years = device.getRecords('photos').map(({ buckYearId }) => getYear(buckYearId)?.year);
    expect(years).toEqual([2022, 2024, 2022]);
    expect(device.getRecords('buckYears')).toHaveLength(2);
});

test('saves a photo under the year that the user corrects it to', async () => {
    const device = await startNewBuck(PHOTO_2022);
    await pressButton('Change year 2022');
    await pressButton('One year later');
    await pressButton('Use this year');
    await pressButton('Save buck');

    expect(device.getRecords('buckYears')).toMatchObject([{ year: 2023 }]);
});

test('refuses a year in the future', async () => {
    await startNewBuck(PHOTO_2022);
    await pressButton('Change year 2022');
    await fillField('Year', '2099');
    await pressButton('Use this year');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a year from 1900/);
});

test('keeps the photos that opened when one does not', async () => {
    await startNewBuck({ isCorrupt: true }, PHOTO_2024);

    expect(screen.getByRole('alert')).toHaveTextContent(/1 file couldn’t be opened/);
    expect(screen.getByRole('button', { name: 'Remove photo 1 of 2024' })).toBeOnTheScreen();
});

test('requires a name', async () => {
    const device = await openVault();
    await pressButton('Add buck');
    await pressButton('Save buck');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(device.getRecords('bucks')).toEqual([]);
});

test('a denied permission offers a link to settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await openVault();
    await pressButton('Add buck');
    requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await pressButton('Choose photos');
    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a save that fails on a full disk can be repeated with nothing lost', async () => {
    const device = await startNewBuck(PHOTO_2022);
    device.storage.isFull = true;
    await pressButton('Save buck');
    expect(screen.getByRole('alert')).toBeOnTheScreen();

    device.storage.isFull = false;
    await pressButton('Save buck');

    expect(device.getRecords('bucks')).toMatchObject([{ name: 'Tank' }]);
    expect(device.getRecords('photos')).toHaveLength(1);
});

test('asks before discarding picked photos', async () => {
    await startNewBuck(PHOTO_2022);
    await fillField('Name', '');
    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a renamed buck shows its new name', async () => {
    await openBuck();
    await pressButton('Edit buck');
    await fillField('Name', 'Tank');
    await pressButton('Save buck');

    expect(screen.getByRole('heading', { name: 'Tank' })).toBeOnTheScreen();
});

test('deleting a buck deletes his photos and returns to the Vault', async () => {
    const year = buildBuckYear();
    const device = await openBuck({ buckYears: [year], photos: [buildPhoto(year)] });
    await pressButton('Edit buck');
    await pressButton('Delete buck');
    await pressButton('Delete');

    expect(device.getRecords('photos')).toEqual([]);
    expect(screen.getByText('Add your first buck')).toBeOnTheScreen();
});
