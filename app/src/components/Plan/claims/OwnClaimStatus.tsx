import type { PlanClaim } from '@leeside/core/plan';
import { getSitReminderTime } from '@leeside/core/reminder';
import { formatClockTime } from '@leeside/core/time';
import { View } from 'react-native';
import { useReminderSettings } from '../../../hooks/useReminderSettings';
import { useReminderStatus } from '../../../hooks/useReminderStatus';
import { Notice } from '../../Common';
import { ReminderNotice } from '../../Reminders';

interface OwnClaimStatusProps {
    claim: PlanClaim;
    timeZone: string;
    nowMs: number;
    onRelease: () => void;
}

export function OwnClaimStatus({ claim, timeZone, nowMs, onRelease }: OwnClaimStatusProps) {
    const { permission } = useReminderStatus();
    const { settings } = useReminderSettings();
    const { stand, interval, isConfirmed } = claim;
    const reminderMs = getSitReminderTime(
        { standId: stand.id, startMs: interval.startMs },
        settings
    );
    const isReminderDue = settings.areSitRemindersEnabled && reminderMs > nowMs;

    const sentences = [isConfirmed ? 'This sit is yours.' : 'Unconfirmed until you have signal.'];
    if (isReminderDue && permission === 'granted') {
        sentences.push(`Reminder at ${formatClockTime(reminderMs, timeZone)}.`);
    }
    return (
        <View aria-live="polite">
            <Notice
                tone={isConfirmed ? 'info' : 'warning'}
                icon={isConfirmed ? 'flag-variant' : 'cloud-upload-outline'}
                message={sentences.join(' ')}
                action={{ title: 'Release', onPress: onRelease }}
            />
            {isReminderDue && <ReminderNotice />}
        </View>
    );
}
