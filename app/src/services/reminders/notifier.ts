import type { Reminder } from '@leeside/core/reminder';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationPermission, Notifier } from './types';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that arrives while the app is open is not displayed.
Notifications.setNotificationHandler({
    handleNotification: () =>
        Promise.resolve({
            shouldShowBanner: true,
            shouldShowList: true,
            // Android displays no banner for a silent notification.
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
});

async function createAndroidChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Hunt reminders',
        importance: Notifications.AndroidImportance.HIGH,
    });
}

/** Reads `canAskAgain`, because Android 13 reports the status `denied` before the first prompt. */
function toPermission({
    status,
    canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
}

/** iOS reads a date trigger back as a time interval, so the time is compared through `data`. */
function matchesReminder(request: Notifications.NotificationRequest, reminder: Reminder): boolean {
    const { title, body, data } = request.content;
    return (
        request.identifier === reminder.id &&
        title === reminder.title &&
        body === reminder.body &&
        data?.standId === reminder.standId &&
        data.triggerMs === reminder.triggerMs
    );
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
    const { id, title, body, standId, triggerMs, isTimeSensitive } = reminder;
    await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
            title,
            body,
            data: { standId, triggerMs },
            sound: 'default',
            interruptionLevel: isTimeSensitive ? 'timeSensitive' : 'active',
        },
        trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: triggerMs,
            channelId: CHANNEL_ID,
        },
    });
}

export const notifier: Notifier = {
    async getPermission() {
        return toPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
        // Android 13 prompts only once the app has a channel.
        await createAndroidChannel();
        return toPermission(await Notifications.requestPermissionsAsync());
    },

    async replaceReminders(reminders) {
        await createAndroidChannel();
        const requests = await Notifications.getAllScheduledNotificationsAsync();
        for (const request of requests) {
            if (!reminders.some((reminder) => matchesReminder(request, reminder))) {
                await Notifications.cancelScheduledNotificationAsync(request.identifier);
            }
        }
        // On Android a listed request can have no alarm, after a force stop, or an inexact one,
        // from before exact alarms were allowed. Scheduling its identifier again replaces the alarm.
        const currentRequests = Platform.OS === 'android' ? [] : requests;
        const missingReminders = reminders.filter(
            (reminder) => !currentRequests.some((request) => matchesReminder(request, reminder))
        );
        // In parallel, so that one rejected reminder does not hold back the others.
        await Promise.all(missingReminders.map(scheduleReminder));
    },

    async clearReminders() {
        Notifications.clearLastNotificationResponse();
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
    },

    subscribeToTaps(listener) {
        function handleResponse({ notification }: Notifications.NotificationResponse) {
            // Otherwise the next subscriber would handle the same tap again.
            Notifications.clearLastNotificationResponse();
            const standId = notification.request.content.data?.standId;
            if (typeof standId === 'string') listener(standId);
        }

        const launchResponse = Notifications.getLastNotificationResponse();
        if (launchResponse) handleResponse(launchResponse);
        const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
        return () => subscription.remove();
    },
};
