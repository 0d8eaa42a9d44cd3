import type * as Notifications from 'expo-notifications';

type Response = { notification: { request: Notifications.NotificationRequestInput } };

export const PermissionStatus = { GRANTED: 'granted' };
export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

function createState() {
    return {
        status: 'undetermined',
        /** What the user answers to the permission prompt. */
        promptAnswer: 'granted',
        promptCount: 0,
        scheduleCallCount: 0,
        isSchedulingBroken: false,
        channelIds: new Set<string>(),
        pending: new Map<string, Notifications.NotificationRequestInput>(),
        lastResponse: null as Response | null,
    };
}

const responseListeners = new Set<(response: Response) => void>();

/** The state behind this in-memory stand-in for expo-notifications. */
export const notificationCenter = createState();

export function resetNotificationCenter(overrides: Partial<typeof notificationCenter> = {}): void {
    Object.assign(notificationCenter, createState(), overrides);
}

export function tapNotification(request: Notifications.NotificationRequestInput): void {
    const response = { notification: { request } };
    notificationCenter.lastResponse = response;
    responseListeners.forEach((listener) => listener(response));
}

export let notificationHandler: Notifications.NotificationHandler | undefined;

export function setNotificationHandler(handler: Notifications.NotificationHandler): void {
    notificationHandler = handler;
}

export async function getPermissionsAsync() {
    const { status } = notificationCenter;
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export async function requestPermissionsAsync() {
    if (notificationCenter.status === 'undetermined') {
        notificationCenter.promptCount++;
        notificationCenter.status = notificationCenter.promptAnswer;
    }
    return getPermissionsAsync();
}

export async function setNotificationChannelAsync(channelId: string) {
    notificationCenter.channelIds.add(channelId);
}

export async function scheduleNotificationAsync(
    request: Required<Notifications.NotificationRequestInput>
) {
    if (notificationCenter.isSchedulingBroken) throw new Error('Failed to schedule notification');
    notificationCenter.scheduleCallCount++;
    notificationCenter.pending.set(request.identifier, request);
    return request.identifier;
}

export async function getAllScheduledNotificationsAsync() {
    return [...notificationCenter.pending.values()];
}

export async function cancelScheduledNotificationAsync(identifier: string) {
    notificationCenter.pending.delete(identifier);
}

export async function cancelAllScheduledNotificationsAsync() {
    notificationCenter.pending.clear();
}

export const dismissAllNotificationsAsync = jest.fn(async () => undefined);

export function getLastNotificationResponse() {
    return notificationCenter.lastResponse;
}

export function clearLastNotificationResponse(): void {
    notificationCenter.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
}
