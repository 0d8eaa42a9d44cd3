import { getDestination } from '@leeside/core/geo';
import { PlanScreen } from '../../src/components/Plan/PlanScreen';
import { ReminderScheduler } from '../../src/components/Reminders';
import {
    buildForecast,
    buildMembership,
    buildProperty,
    buildStand,
    PROPERTY_CENTER,
    PROPERTY_ID,
} from './builders';
import { type RenderOptions, renderWithProviders } from './render';

export const PARTNER_ID = 'partner';

/** From the time to be settled at the default stand this morning until the sit ends. */
export const MORNING_INTERVAL = {
    startMs: Date.parse('2026-11-10T06:05-06:00'),
    endMs: Date.parse('2026-11-10T09:00-06:00'),
};

/** Across the default NW wind from the default stand, and wrong for that wind. */
export const CREEK_BLIND = buildStand({
    id: 'creek-blind',
    name: 'Creek Blind',
    goodWinds: ['S'],
    ...getDestination(PROPERTY_CENTER, 45, 300),
});

/** Renders the Plan tab offline at 4:30 AM, on a property of two stands that Mel also hunts. */
export function renderPlan({ snapshot, ...options }: RenderOptions = {}) {
    const partner = buildMembership({ userId: PARTNER_ID, displayName: 'Mel', role: 'member' });
    return renderWithProviders(
        <>
            <ReminderScheduler />
            <PlanScreen />
        </>,
        {
            forecasts: { [PROPERTY_ID]: buildForecast() },
            snapshot: {
                properties: [buildProperty()],
                memberships: [buildMembership(), partner],
                stands: [buildStand(), CREEK_BLIND],
                ...snapshot,
            },
            ...options,
        }
    );
}
