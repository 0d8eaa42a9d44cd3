import type { Claim } from '@leeside/core/model';
import { HOUR_MS, MINUTE_MS } from '@leeside/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Notification } from 'expo-notifications';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import {
    ReminderScheduler,
    ReminderSettingsCard,
    SitReminderCard,
} from '../../src/components/Reminders';
import { useStandScorer } from '../../src/hooks/useStandScorer';
import { forecastChanged } from '../../src/store/downloads.slice';
import {
    buildClaim,
    buildForecast,
    buildProperty,
    buildStand,
    NOW_MS,
    PROPERTY_ID,
    STAND_ID,
} from '../support/builders';
import {
    notificationCenter,
    notificationHandler,
    resetNotificationCenter,
} from '../support/notifications';
import { renderWithProviders } from '../support/render';

const PROPERTY = buildProperty();
const THREE_PM_MS = NOW_MS + 10.5 * HOUR_MS;

function SitReminder({ hourStartMs = THREE_PM_MS }) {
    const hour = useStandScorer(PROPERTY).scoreHour(buildStand(), hourStartMs);
    return <SitReminderCard standId={STAND_ID} hour={hour} timeZone={PROPERTY.timeZone} />;
}

function renderScheduler(children: ReactNode, claims: Claim[] = []) {
    return renderWithProviders(
        <>
            <ReminderScheduler />
            {children}
        </>,
        {
            snapshot: { properties: [PROPERTY], stands: [buildStand()], claims },
            forecasts: { [PROPERTY_ID]: buildForecast() },
        }
    );
}

async function setSwitch(name: string, value: boolean) {
    await act(async () => fireEvent(screen.getByLabelText(name), 'valueChange', value));
}

const listPending = () => [...notificationCenter.pending.values()];

beforeEach(() => resetNotificationCenter());

describe('a chosen sit', () => {
    it('does not prompt for permission before it is chosen', async () => {
        await renderScheduler(<SitReminder />);
        expect(notificationCenter.promptCount).toBe(0);
    });

    it('is scheduled once permission is granted', async () => {
        await renderScheduler(<SitReminder />);
        await setSwitch('Remind me at 2:00 PM', true);
        expect(listPending()).toMatchObject([
            {
                content: { title: 'Oak Saddle at 3:00 PM', interruptionLevel: 'timeSensitive' },
                trigger: { type: 'date', date: THREE_PM_MS - HOUR_MS, channelId: 'reminders' },
            },
        ]);
    });

    it('is canceled when it is switched off', async () => {
        await renderScheduler(<SitReminder />);
        await setSwitch('Remind me at 2:00 PM', true);
        await setSwitch('Remind me at 2:00 PM', false);
        expect(listPending()).toEqual([]);
    });

    it('links to the system settings when permission is denied', async () => {
        notificationCenter.promptAnswer = 'denied';
        await renderScheduler(<SitReminder />);
        await setSwitch('Remind me at 2:00 PM', true);
        expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    });

    it('reports a failure to schedule', async () => {
        notificationCenter.isSchedulingBroken = true;
        await renderScheduler(<SitReminder />);
        await setSwitch('Remind me at 2:00 PM', true);
        expect(screen.getByText(/could not set a reminder/)).toBeOnTheScreen();
    });

    it('needs an hour in legal light', async () => {
        await renderScheduler(<SitReminder hourStartMs={THREE_PM_MS + 6 * HOUR_MS} />);
        expect(screen.getByText('Pick an hour in legal light')).toBeOnTheScreen();
    });
});

describe('the reminder of a claim', () => {
    const claim = buildClaim();

    beforeEach(() => resetNotificationCenter({ status: 'granted' }));

    it('has a channel on Android only', async () => {
        await renderScheduler(null, [claim]);
        expect(notificationCenter.channelIds.has('reminders')).toBe(Platform.OS === 'android');
    });

    it('moves with the lead time', async () => {
        await renderScheduler(<ReminderSettingsCard />, [claim]);
        await act(async () => fireEvent.press(screen.getByRole('radio', { name: '30 min' })));
        expect(listPending()).toMatchObject([
            { trigger: { date: Date.parse(claim.start) - 30 * MINUTE_MS } },
        ]);
    });

    it('is canceled when sit reminders are switched off', async () => {
        await renderScheduler(<ReminderSettingsCard />, [claim]);
        await setSwitch('Before a sit', false);
        expect(listPending()).toEqual([]);
    });

    it('is rewritten when the forecast changes', async () => {
        const { device } = await renderScheduler(null, [claim]);
        const forecast = buildForecast({}, () => ({ windFromDeg: 135 }));
        await act(async () => {
            device.userData.store.dispatch(forecastChanged({ propertyId: PROPERTY_ID, forecast }));
        });
        expect(listPending()).toMatchObject([
            { content: { body: expect.stringContaining('wrong for this stand') } },
        ]);
    });

    it('is scheduled again at launch on Android only, where a force stop clears it', async () => {
        (await renderScheduler(null, [claim])).unmount();
        notificationCenter.scheduleCallCount = 0;
        await renderScheduler(null, [claim]);
        expect(notificationCenter.scheduleCallCount > 0).toBe(Platform.OS === 'android');
    });

    it('is canceled with the claim', async () => {
        const { device } = await renderScheduler(null, [claim]);
        await act(() => device.writes.deleteRecord('claims', claim.id));
        expect(listPending()).toEqual([]);
    });
});

describe('on Android 14', () => {
    const sendIntent = jest.spyOn(Linking, 'sendIntent');

    beforeEach(async () => {
        jest.replaceProperty(Platform, 'OS', 'android');
        jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
        sendIntent.mockReset().mockResolvedValue();
        resetNotificationCenter({ status: 'granted' });
        await renderScheduler(<ReminderSettingsCard />);
    });

    it.each(['Allow alarms', /On-time reminders/])(
        '%s opens the alarm permission',
        async (name) => {
            await act(async () => fireEvent.press(screen.getByRole('button', { name })));
            expect(sendIntent).toHaveBeenCalledWith(
                'android.settings.REQUEST_SCHEDULE_EXACT_ALARM'
            );
        }
    );

    it('the notice about alarms is removed once it is used', async () => {
        await act(async () => fireEvent.press(screen.getByText('Allow alarms')));
        expect(screen.queryByText('Allow alarms')).toBeNull();
    });
});

test('a reminder is displayed while the app is open', async () => {
    const behavior = await notificationHandler?.handleNotification({} as Notification);
    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});
