import { Linking, Platform } from 'react-native';

const ANDROID_14_API_LEVEL = 34;

/** Android 14 denies exact alarms by default, and expo-notifications cannot report a grant. */
export function needsExactAlarmGrant(): boolean {
    return Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;
}

export function openExactAlarmSettings(): Promise<void> {
    return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
        Linking.openSettings()
    );
}
