import { act, fireEvent, screen } from '@testing-library/react-native';
import { DOWNLOAD_TIMEOUT_MS } from '../../src/components/MapTab/controls/ScoutingProgress';
import type { Transport } from '../../src/services/http.service';
import { buildFeature, buildRun, PROPERTY_ID } from '../support/builders';
import { DONE_RUN, renderMapTab, renderScoutedMapTab } from '../support/map-fixtures';

// Stand sites are found on a timer, which would otherwise fire outside `act`.
jest.useFakeTimers();

const unansweredTransport: Transport = () => new Promise(() => undefined);

describe('scouting on the Map tab', () => {
    it('queues a run that is started offline', async () => {
        const { getRecords } = await renderMapTab();

        fireEvent.press(screen.getByRole('button', { name: 'Run scouting' }));

        expect(await screen.findByText(/starts when you are back online/)).toBeOnTheScreen();
        expect(getRecords('runs')).toMatchObject([{ propertyId: PROPERTY_ID, status: 'queued' }]);
    });

    it('replaces the button with the stage of a running run', async () => {
        const runs = [buildRun({ status: 'running', stage: 'terrain' })];
        await renderMapTab({ runs }, { transport: unansweredTransport });

        expect(screen.getByText('Reading hills and timber…')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Run scouting' })).toBeNull();
    });

    it('gives the reason for a failed run and offers another', async () => {
        const failureReason = 'The weather service did not answer.';
        await renderMapTab({ runs: [buildRun({ status: 'failed', failureReason })] });

        expect(screen.getByText(failureReason)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Run scouting' })).toBeEnabled();
    });

    it('offers another run when the results do not load', async () => {
        await renderMapTab({ runs: [DONE_RUN] }, { transport: unansweredTransport });
        expect(screen.queryByRole('button', { name: 'Run scouting' })).toBeNull();

        act(() => jest.advanceTimersByTime(DOWNLOAD_TIMEOUT_MS));

        expect(screen.getByRole('button', { name: 'Run scouting' })).toBeOnTheScreen();
    });

    it('keeps the legend while another run waits for a connection', async () => {
        await renderScoutedMapTab();

        fireEvent.press(screen.getByRole('button', { name: 'Run scouting' }));

        expect(await screen.findByText(/Scouting is queued/)).toBeOnTheScreen();
        expect(screen.getByText(/^\d+ best$/)).toBeOnTheScreen();
    });

    it('does not mark a current run out of date', async () => {
        await renderScoutedMapTab();

        expect(screen.getByText('Stand Placement')).toBeOnTheScreen();
        expect(screen.queryByText(/Out of date/)).toBeNull();
    });

    it('marks the run out of date once a zone is added', async () => {
        await renderScoutedMapTab({ features: [buildFeature({ kind: 'food' })] });

        expect(screen.getByText(/Out of date/)).toBeOnTheScreen();
    });

    it("lists the run's sources and notices with the layers", async () => {
        const notice = 'Land classes were unavailable.';
        await renderScoutedMapTab({ runs: [{ ...DONE_RUN, notices: [notice] }] });

        fireEvent.press(screen.getByRole('button', { name: 'Layers' }));

        expect(screen.getByText(/Data: Synthetic terrain, Synthetic weather/)).toBeOnTheScreen();
        expect(screen.getByText(notice)).toBeOnTheScreen();
    });
});
