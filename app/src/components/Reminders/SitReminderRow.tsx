import { getSitReminderTime, type PlannedSit } from '@leeside/core/reminder';
import { formatClockTime, formatRelativeDate, getLocalDate } from '@leeside/core/time';
import { useNow } from '../../hooks/useNow';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { MenuRow, SwitchRow } from '../Common';

interface SitReminderRowProps {
    sit: PlannedSit;
    timeZone: string;
    isSet: boolean;
    /** Omitted for a claim, whose reminder lasts as long as the claim. */
    onChange?: (isSet: boolean) => void;
}

export function SitReminderRow({ sit, timeZone, isSet, onChange }: SitReminderRowProps) {
    const { settings } = useReminderSettings();
    const today = getLocalDate(useNow(), timeZone);
    const date = formatRelativeDate(getLocalDate(sit.startMs, timeZone), today);
    const sitTime = formatClockTime(sit.startMs, timeZone);
    const reminderTime = formatClockTime(getSitReminderTime(sit, settings), timeZone);
    const icon = isSet ? 'bell-ring' : 'bell-outline';

    return onChange ? (
        <SwitchRow
            icon={icon}
            title={`Remind me at ${reminderTime}`}
            subtitle={`${date}, for a sit at ${sitTime}`}
            value={isSet}
            onChange={onChange}
        />
    ) : (
        <MenuRow
            icon={icon}
            title={`Reminder at ${reminderTime}`}
            subtitle={`${date}, for your claim at ${sitTime}`}
        />
    );
}
