import { MIN_MORNING_ALERT_SCORE } from '@leeside/core/reminder';
import { View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { useReminderStatus } from '../../hooks/useReminderStatus';
import { useStyles } from '../../theme';
import { ChipGroup, ErrorNotice, MenuCard, MenuRow, SwitchRow } from '../Common';
import { needsExactAlarmGrant, openExactAlarmSettings } from './exact-alarms';
import { ReminderNotice } from './ReminderNotice';
import { createStyles } from './style';
import { UnsupportedCard } from './UnsupportedCard';

const LEAD_TIME_OPTIONS = [
    { value: 30, label: '30 min' },
    { value: 45, label: '45 min' },
    { value: 60, label: '1 hr' },
    { value: 90, label: '1½ hr' },
    { value: 120, label: '2 hr' },
    { value: 180, label: '3 hr' },
];

export function ReminderSettingsCard() {
    const styles = useStyles(createStyles);
    const { permission, requestPermission } = useReminderStatus();
    const { settings, updateSettings } = useReminderSettings();
    const { runAction, errorMessage } = useAsyncAction();
    if (permission === 'unsupported') return <UnsupportedCard />;

    const { areSitRemindersEnabled, areMorningAlertsEnabled } = settings;

    function setEnabled(key: 'areSitRemindersEnabled' | 'areMorningAlertsEnabled', value: boolean) {
        runAction(() => updateSettings({ [key]: value }));
        if (value) void requestPermission();
    }

    return (
        <MenuCard>
            <SwitchRow
                icon="alarm"
                title="Before a sit"
                subtitle="Sits you choose or claim"
                value={areSitRemindersEnabled}
                onChange={(value) => setEnabled('areSitRemindersEnabled', value)}
            />
            {areSitRemindersEnabled && (
                <View style={styles.detail}>
                    <ChipGroup
                        hideLabel
                        label="How long before"
                        options={LEAD_TIME_OPTIONS}
                        value={settings.leadMinutes}
                        onChange={(leadMinutes) => runAction(() => updateSettings({ leadMinutes }))}
                    />
                </View>
            )}
            <SwitchRow
                icon="weather-sunset-up"
                title="Very good mornings"
                subtitle={`The evening before a ${MIN_MORNING_ALERT_SCORE}+ sit`}
                value={areMorningAlertsEnabled}
                onChange={(value) => setEnabled('areMorningAlertsEnabled', value)}
            />
            {needsExactAlarmGrant() && (
                <MenuRow
                    icon="alarm-check"
                    title="On-time reminders"
                    subtitle="Allow alarms in your phone’s settings"
                    onPress={() => void openExactAlarmSettings()}
                />
            )}
            {(areSitRemindersEnabled || areMorningAlertsEnabled) && <ReminderNotice />}
            <ErrorNotice message={errorMessage} style={styles.detail} />
        </MenuCard>
    );
}
