import type { LatLon } from '@leeside/core/model';
import { useState } from 'react';
import type { DeviceLocation } from '../../../hooks/useDeviceLocation';
import { ModalCard, SquareButton, Typography } from '../../Common';

interface CameraButtonsProps {
    device: DeviceLocation;
    /** Omitted while the whole property is in view. */
    onShowProperty?: () => void;
    onLocated: (location: LatLon) => void;
}

export function CameraButtons({ device, onShowProperty, onLocated }: CameraButtonsProps) {
    const [status, setStatus] = useState<'idle' | 'locating' | 'failed'>('idle');

    async function locateDevice() {
        setStatus('locating');
        const location = device.location ?? (await device.requestLocation().catch(() => null));
        setStatus(location ? 'idle' : 'failed');
        if (location) onLocated(location);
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
            {onShowProperty && (
                <SquareButton
                    icon="fit-to-screen-outline"
                    label="Show the whole property"
                    onPress={onShowProperty}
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
