import type { Property } from '@leeside/core/model';
import { fireEvent, screen } from '@testing-library/react-native';
import { AssessmentTab } from '../../src/components/Assessment/AssessmentTab';
import { buildForecast, buildProperty, buildStand, PROPERTY_ID } from '../support/builders';
import { type RenderOptions, renderWithProviders } from '../support/render';

const JANUARY_8_MS = Date.parse('2027-01-08T18:00:00Z');

/** Without stands, no outlook is computed after the render. */
function renderRut(fields: Partial<Property>, nowMs?: number) {
    const property = buildProperty(fields);
    const snapshot = { properties: [property] };
    return renderWithProviders(<AssessmentTab property={property} />, { snapshot, nowMs });
}

async function renderOutlook(options: RenderOptions = {}) {
    const property = buildProperty({ state: 'PA' });
    await renderWithProviders(<AssessmentTab property={property} />, {
        snapshot: { properties: [property], stands: [buildStand()] },
        ...options,
    });
    const chart = await screen.findByLabelText('Week', {}, { timeout: 10_000 });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
}

describe('rut timing', () => {
    it('marks today’s phase', async () => {
        await renderRut({ state: 'AL' }, JANUARY_8_MS);
        expect(screen.getByLabelText('Seeking, Jan 1–14, today')).toBeOnTheScreen();
    });

    it('takes today from the property’s time zone', async () => {
        await renderRut({ state: 'PA' }, Date.parse('2026-11-08T03:00:00Z'));
        expect(screen.getByText('Peak rut starts tomorrow')).toBeOnTheScreen();
    });

    it('counts down to the next rut once this one is over', async () => {
        await renderRut({ state: 'WI' }, JANUARY_8_MS);
        expect(screen.getByText('Next rut starts Oct 9, in 274 days')).toBeOnTheScreen();
    });

    it('displays the next season in the off-season', async () => {
        await renderRut({ state: 'WI' }, Date.parse('2027-04-01T18:00:00Z'));
        expect(screen.getByText('2027–28 season · Wisconsin')).toBeOnTheScreen();
    });

    it.each([
        ['PA', /Based on a Pennsylvania Game Commission study/],
        ['KS', /These dates are approximate/],
        ['NV', /Nevada has no whitetail calendar, so these dates are the national median/],
        ['TX', /no region is chosen/],
    ])('states the basis of the dates in %s', async (state, expected) => {
        await renderRut({ state });
        expect(screen.getByText(expected)).toBeOnTheScreen();
    });

    it('offers a member no change', async () => {
        await renderRut({ role: 'member' });
        expect(screen.queryByRole('button', { name: 'Change rut timing' })).toBeNull();
    });
});

describe('the outlook', () => {
    it('opens on the current week, with the forecast’s figure', async () => {
        await renderOutlook({ forecasts: { [PROPERTY_ID]: buildForecast() } });
        expect(screen.getByLabelText('Week')).toHaveAccessibilityValue({
            text: 'Nov 9–15: 79. Forecast 98 over 6 days',
        });
    });

    it('marks each week that the forecast reaches', async () => {
        await renderOutlook({ forecasts: { [PROPERTY_ID]: buildForecast() } });
        expect(screen.getAllByTestId('forecast-marker')).toHaveLength(2);
    });

    it('steps between weeks', async () => {
        await renderOutlook();
        fireEvent.press(screen.getByRole('button', { name: 'Previous week' }));
        expect(screen.getByText('Nov 2–8: 66')).toBeOnTheScreen();
    });

    it('offers next season after the peak', async () => {
        await renderOutlook({ nowMs: JANUARY_8_MS });
        fireEvent.press(screen.getByRole('radio', { name: '2027–28' }));
        expect(await screen.findByText('Nov 8–14: 79', {}, { timeout: 10_000 })).toBeOnTheScreen();
    });

    it('names the winds that no stand covers', async () => {
        await renderOutlook();
        expect(screen.getByText('No stand for N to W')).toBeOnTheScreen();
    });

    it('asks for a stand when there is none', async () => {
        await renderRut({});
        expect(screen.getByText('No stands to score')).toBeOnTheScreen();
    });
});

test('the corridor list asks for a run when there is none', async () => {
    await renderRut({});
    expect(screen.getByText(/^Run scouting to see the likely travel/)).toBeOnTheScreen();
});
