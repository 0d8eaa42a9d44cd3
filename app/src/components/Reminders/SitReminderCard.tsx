import {
    getSitReminderId,
    getSitReminderTime,
    listClaimedSits,
    type PlannedSit,
} from '@leeside/core/reminder';
import type { HourScore } from '@leeside/core/score';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNow } from '../../hooks/useNow';
import { usePlanClaims } from '../../hooks/usePlanClaims';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { useReminderStatus } from '../../hooks/useReminderStatus';
import { useStyles } from '../../theme';
import { ErrorNotice, MenuCard, MenuRow } from '../Common';
import { ReminderNotice } from './ReminderNotice';
import { SitReminderRow } from './SitReminderRow';
import { createStyles } from './style';
import { UnsupportedCard } from './UnsupportedCard';
import { useChosenSits } from './useChosenSits';

interface SitReminderCardProps {
    standId: string;
    /** The selected hour. */
    hour: HourScore;
    timeZone: string;
}

interface SitEntry {
    sit: PlannedSit;
    origin: 'selected' | 'chosen' | 'claimed';
}

/** Lists the selected sit and the stand's pending reminders in time order, one entry an hour. */
function useSitEntries(standId: string, { legalInterval }: HourScore): SitEntry[] {
    const { settings } = useReminderSettings();
    const { chosenSits } = useChosenSits();
    const claims = usePlanClaims();
    const nowMs = useNow();

    const entriesById = new Map<string, SitEntry>();
    function addEntries(origin: SitEntry['origin'], sits: readonly PlannedSit[]) {
        for (const sit of sits) entriesById.set(getSitReminderId(sit), { sit, origin });
    }
    if (legalInterval) addEntries('selected', [{ standId, startMs: legalInterval.startMs }]);
    if (settings.areSitRemindersEnabled) {
        addEntries('chosen', chosenSits);
        addEntries('claimed', listClaimedSits(claims));
    }
    return [...entriesById.values()]
        .filter(({ sit }) => sit.standId === standId && getSitReminderTime(sit, settings) > nowMs)
        .sort((first, second) => first.sit.startMs - second.sit.startMs);
}

/** Sets a reminder for the selected hour, and lists those already set for the stand. */
export function SitReminderCard({ standId, hour, timeZone }: SitReminderCardProps) {
    const styles = useStyles(createStyles);
    const { permission, requestPermission } = useReminderStatus();
    const { settings, updateSettings } = useReminderSettings();
    const { setSitChosen } = useChosenSits();
    const { runAction, errorMessage } = useAsyncAction();
    const entries = useSitEntries(standId, hour);
    if (permission === 'unsupported') return <UnsupportedCard />;

    async function changeReminder(sit: PlannedSit, isSet: boolean) {
        await setSitChosen(sit, isSet);
        if (!isSet) return;
        if (!settings.areSitRemindersEnabled) {
            await updateSettings({ areSitRemindersEnabled: true });
        }
        await requestPermission();
    }

    const selectedId = getSitReminderId({ standId, startMs: hour.hourStartMs });
    const hasSelectedEntry = entries.some(({ sit }) => getSitReminderId(sit) === selectedId);
    return (
        <MenuCard>
            {!hasSelectedEntry && (
                <MenuRow
                    icon="bell-off-outline"
                    title="No reminder for this hour"
                    subtitle={hour.inLight ? 'Pick a later hour' : 'Pick an hour in legal light'}
                />
            )}
            {entries.map(({ sit, origin }) => (
                <SitReminderRow
                    key={getSitReminderId(sit)}
                    sit={sit}
                    timeZone={timeZone}
                    isSet={origin !== 'selected'}
                    onChange={
                        origin === 'claimed'
                            ? undefined
                            : (isSet) => runAction(() => changeReminder(sit, isSet))
                    }
                />
            ))}
            {entries.some(({ origin }) => origin !== 'selected') && <ReminderNotice />}
            <ErrorNotice message={errorMessage} style={styles.detail} />
        </MenuCard>
    );
}
