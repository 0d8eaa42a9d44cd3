import { screen } from '@testing-library/react-native';
import { buildBuckYear } from '../support/builders';
import { setNextSelection } from '../support/photo-library';
import { pressButton } from '../support/render-app';
import { buildPhoto, fillField, openBuck } from '../support/vault';

jest.mock('expo-image-picker', () => require('../support/photo-library'));
jest.mock('expo-image-manipulator', () => require('../support/photo-library'));
jest.useFakeTimers();

const year2025 = buildBuckYear({ year: 2025, estScore: 138, estLow: 126, estHigh: 151 });
const year2023 = buildBuckYear({ year: 2023, estScore: 96, estLow: 88, estHigh: 105 });
const RECORDS = {
    buckYears: [year2025, year2023],
    photos: [year2025, year2025, year2023].map(buildPhoto),
};

function listTimelineYears(): string[] {
    return screen.getAllByRole('radio').map((chip) => chip.props.accessibilityLabel);
}

async function movePhoto(photoLabel: string, year: string): Promise<void> {
    await pressButton(photoLabel);
    await pressButton('Move to another year');
    await fillField('Year', year);
    await pressButton('Use this year');
    await pressButton('Back');
}

describe('the growth timeline', () => {
    test('opens on the newest year', async () => {
        await openBuck(RECORDS);

        expect(screen.getByRole('radio', { name: '2025' })).toBeChecked();
        expect(screen.getByText(/Range 126–151/)).toBeOnTheScreen();
    });

    test('shows the year that is pressed on the chart', async () => {
        await openBuck(RECORDS);
        await pressButton('2023: estimate, 96 inches');

        expect(screen.getByText(/Range 88–105/)).toBeOnTheScreen();
    });

    test('states the growth between the last two scored years', async () => {
        await openBuck(RECORDS);

        expect(screen.getByText('Up about 42″ from 2023 to 2025.')).toBeOnTheScreen();
    });

    test('mounts 12 of 500 photos at first', async () => {
        const photos = Array.from({ length: 500 }, () => buildPhoto(year2025));
        await openBuck({ buckYears: [year2025], photos });

        expect(screen.getAllByRole('button', { name: /^Photo \d+/ })).toHaveLength(12);
    });

    test('shows an added photo in its year, marked as waiting', async () => {
        await openBuck(RECORDS);
        setNextSelection({ takenAt: '2023:11:08 06:40:00' });
        await pressButton('Add photos');
        await pressButton('Save photos');

        expect(screen.getByLabelText('Photo 2 of 2023, waiting to send')).toBeOnTheScreen();
    });

    test('deletes every record of a year that two phones added', async () => {
        await openBuck({ buckYears: [year2025, year2023, buildBuckYear({ year: 2025 })] });
        await pressButton('Delete 2025');
        await pressButton('Delete');

        expect(listTimelineYears()).toEqual(['2023']);
    });
});

describe('the photo viewer', () => {
    test('pages from one year into the next', async () => {
        await openBuck(RECORDS);
        await pressButton('Photo 2 of 2025');
        await pressButton('Next photo');

        expect(screen.getByText('2023')).toBeOnTheScreen();
    });

    test('moves a photo to a new year', async () => {
        const device = await openBuck(RECORDS);
        await movePhoto('Photo 1 of 2025', '2024');

        const [{ buckYearId }] = device.getRecords('photos');
        expect(device.getRecords('buckYears').at(-1)).toMatchObject({ id: buckYearId, year: 2024 });
    });

    test('leaves no empty year behind a moved photo', async () => {
        const year = buildBuckYear({ year: 2000 });
        await openBuck({ buckYears: [year], photos: [buildPhoto(year)] });
        await movePhoto('Photo 1 of 2000', '2024');

        expect(listTimelineYears()).toEqual(['2024']);
    });

    test('shows the next photo after a delete', async () => {
        await openBuck(RECORDS);
        await pressButton('Photo 2 of 2025');
        await pressButton('Delete photo');
        await pressButton('Delete');

        expect(screen.getByText(/^2 of 2/)).toBeOnTheScreen();
    });

    test('closes after the last photo is deleted', async () => {
        await openBuck({ buckYears: [year2025], photos: [buildPhoto(year2025)] });
        await pressButton('Photo 1 of 2025');
        await pressButton('Delete photo');
        await pressButton('Delete');

        expect(screen.getByText(/No photos yet/)).toBeOnTheScreen();
    });
});
