/** Stands in for expo-location. By default the user has not been asked, and will decline. */

export const Accuracy = { High: 4 };
export const PermissionStatus = { DENIED: 'denied' };

export function buildPermission(status: string, canAskAgain = true) {
    return { status, granted: status === 'granted', canAskAgain };
}

export const getForegroundPermissionsAsync = jest.fn(async () => buildPermission('undetermined'));
export const requestForegroundPermissionsAsync = jest.fn(async () => buildPermission('denied'));
export const getCurrentPositionAsync = jest.fn();
