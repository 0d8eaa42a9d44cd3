import type { LatLon } from '@leeside/core/model';
import { useState } from 'react';
import type { DeviceLocation } from '../../hooks/useDeviceLocation';
import { ModalCard, SquareButton, Typography } from '../Common';

interface LocateButtonProps {
    device: DeviceLocation;
    onLocated: (location: LatLon) => void;
    /** Called when the user denies permission, or when no fix arrives. */
    onUnavailable: () => void;
}

/** Asks for permission only when it is pressed, and disappears once permission is denied. */
export function LocateButton({ device, onLocated, onUnavailable }: LocateButtonProps) {
    const [status, setStatus] = useState<'idle' | 'locating' | 'failed'>('idle');

    async function locateDevice() {
        setStatus('locating');
        const location = device.location ?? (await device.requestLocation().catch(() => null));
        setStatus(location ? 'idle' : 'failed');
        if (location) onLocated(location);
        else onUnavailable();
    }

    return (
        <>
            {!device.isDenied && (
                <SquareButton
                    icon="crosshairs-gps"
                    label="My location"
                    disabled={status === 'locating'}
                    onPress={() => void locateDevice()}
                />
            )}
            {status === 'failed' && !device.isDenied && (
                <ModalCard title="No location yet" onClose={() => setStatus('idle')}>
                    <Typography>
                        Check that location is turned on, then try again under open sky.
                    </Typography>
                </ModalCard>
            )}
        </>
    );
}
