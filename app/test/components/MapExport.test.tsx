import type { Snapshot } from '@leeside/core/model';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { MapExportScreen } from '../../src/components/MapExport/MapExportScreen';
import { StorageWriteError } from '../../src/services/errors';
import { shareFile } from '../../src/services/share-file.service';
import { buildHunt, buildProperty, buildStand, PROPERTY_ID } from '../support/builders';
import { renderWithProviders } from '../support/render';

jest.mock('../../src/services/share-file.service');

const ARCHIVED_STAND = buildStand({ archivedAt: '2026-11-01T00:00:00.000Z' });

async function exportAs(formatTitle: string, snapshot: Partial<Snapshot> = {}) {
    const route = {
        key: 'export',
        name: 'MapExport',
        params: { propertyId: PROPERTY_ID },
    } as const;
    await renderWithProviders(<MapExportScreen route={route} />, {
        snapshot: { properties: [buildProperty()], ...snapshot },
    });
    fireEvent.press(screen.getByRole('radio', { name: new RegExp(`^${formatTitle}`) }));
    await act(async () =>
        fireEvent.press(screen.getByRole('button', { name: `Export ${formatTitle}` }))
    );
    return jest.mocked(shareFile).mock.lastCall?.[0];
}

afterEach(() => jest.clearAllMocks());

it.each(['GPX', 'KML', 'GeoJSON'])('shares the map as %s', async (formatTitle) => {
    expect(await exportAs(formatTitle, { stands: [buildStand()] })).toMatchObject({
        fileName: `Home Farm.${formatTitle.toLowerCase()}`,
        text: expect.stringContaining('Oak Saddle'),
    });
});

it('leaves an archived stand off the map', async () => {
    const file = await exportAs('GPX', { stands: [ARCHIVED_STAND] });
    expect(file?.text).not.toContain('Oak Saddle');
});

it('keeps the sits of an archived stand', async () => {
    const file = await exportAs('CSV', { stands: [ARCHIVED_STAND], hunts: [buildHunt()] });
    expect(file?.text).toContain('Oak Saddle,Dale,2');
});

it('shares no spreadsheet before the first sit', async () => {
    expect(await exportAs('CSV')).toBeUndefined();
    expect(screen.getByText(/No sits are logged here yet/)).toBeOnTheScreen();
});

it('shows a failure to write the file', async () => {
    jest.mocked(shareFile).mockRejectedValueOnce(new StorageWriteError());
    await exportAs('GPX');
    expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);
});
