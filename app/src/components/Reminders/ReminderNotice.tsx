import { Linking } from 'react-native';
import { useReminderStatus } from '../../hooks/useReminderStatus';
import { useStyles } from '../../theme';
import { Notice } from '../Common';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { createStyles } from './style';

/** Says why reminders cannot be delivered on time. Renders nothing when they can. */
export function ReminderNotice() {
    const styles = useStyles(createStyles);
    const { permission, hasFailed, requestPermission } = useReminderStatus();
    if (permission === 'denied') {
        return (
            <Notice
                icon="bell-off-outline"
                message="Notifications are off for Leeside, so no reminder will sound."
                action={{ title: 'Open settings', onPress: () => void Linking.openSettings() }}
                style={styles.detail}
            />
        );
    }
    if (permission === 'undetermined') {
        return (
            <Notice
                tone="info"
                icon="bell-outline"
                message="Reminders need your permission to sound."
                action={{ title: 'Allow', onPress: () => void requestPermission() }}
                style={styles.detail}
            />
        );
    }
    if (!hasFailed) return permission === 'granted' ? <ExactAlarmNotice /> : null;
    return (
        <Notice
            tone="error"
            message="This phone could not set a reminder. Reopen Leeside to try again."
            style={styles.detail}
        />
    );
}
