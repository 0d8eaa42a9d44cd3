import { useStoredValue } from '../../hooks/useStoredValue';
import { useStyles } from '../../theme';
import { Notice } from '../Common';
import { needsExactAlarmGrant, openExactAlarmSettings } from './exact-alarms';
import { createStyles } from './style';

/** Displayed until it is used once. The row in Settings opens the same system screen. */
export function ExactAlarmNotice() {
    const styles = useStyles(createStyles);
    const [wasOpened, setWasOpened] = useStoredValue<boolean>('exact-alarm-settings-opened');
    if (wasOpened || !needsExactAlarmGrant()) return null;

    function openSettings() {
        // If the write fails, the notice only returns at the next launch.
        setWasOpened(true).catch(() => undefined);
        void openExactAlarmSettings();
    }

    return (
        <Notice
            icon="alarm"
            message="Allow alarms for Leeside, or a reminder can be an hour late."
            action={{ title: 'Allow alarms', onPress: openSettings }}
            style={styles.detail}
        />
    );
}
