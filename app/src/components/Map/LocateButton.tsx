import type { LatLon } from '@leeside/core/model';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { DeviceLocation } from '../../hooks/useDeviceLocation';
import { getLocationPermission } from '../../services/location.service';
import { type ConfirmOptions, SquareButton, useConfirm } from '../Common';

/** A confirmation, because iOS cannot present a ModalCard over one opened during the wait. */
const RETRY_CONFIRMATION: ConfirmOptions = {
    title: 'No location yet',
    message: 'Check that precise location is on, then try again under open sky.',
    confirmLabel: 'Try again',
};

interface LocateButtonProps {
    device: DeviceLocation;
    onLocated: (location: LatLon) => void;
    /** Called when the user denies permission, or when no fix arrives. */
    onUnavailable: () => void;
}

/** Asks for permission only when it is pressed, and disappears once permission is denied. */
export function LocateButton({ device, onLocated, onUnavailable }: LocateButtonProps) {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const [isLocating, setIsLocating] = useState(false);

    async function locateDevice(): Promise<void> {
        setIsLocating(true);
        const location = device.location ?? (await device.requestLocation().catch(() => null));
        setIsLocating(false);
        if (location) {
            onLocated(location);
            return;
        }
        onUnavailable();
        const canRetry = (await getLocationPermission()) === 'granted' && navigation.isFocused();
        if (canRetry && (await confirm(RETRY_CONFIRMATION))) await locateDevice();
    }

    if (device.isDenied) return null;
    return (
        <SquareButton
            icon="crosshairs-gps"
            label="My location"
            disabled={isLocating}
            onPress={() => void locateDevice()}
        />
    );
}
