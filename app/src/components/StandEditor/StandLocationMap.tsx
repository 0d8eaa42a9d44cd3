import { containsPoint, expandBounds, getBounds, toPosition } from '@leeside/core/geo';
import type { LatLon, Property } from '@leeside/core/model';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useStyles } from '../../theme';
import { Notice, SquareButton, Tag } from '../Common';
import { BoundaryLayer, MapCanvas, type MapHandle, StandMarker } from '../Map';
import { createStyles } from './style';

/** The ground shown on each side of a stand that already has a location. */
const STAND_VIEW_RADIUS_M = 250;

interface StandLocationMapProps {
    property: Property;
    location: LatLon | null;
    error: string | undefined;
    onChange: (location: LatLon) => void;
}

export function StandLocationMap({ property, location, error, onChange }: StandLocationMapProps) {
    const styles = useStyles(createStyles);
    const mapRef = useRef<MapHandle>(null);
    const { isDenied, requestLocation } = useDeviceLocation();
    const [deviceError, setDeviceError] = useState<string>();
    const { boundary } = property;
    const initialBounds = location
        ? expandBounds(getBounds([toPosition(location)]), STAND_VIEW_RADIUS_M)
        : getBounds(boundary.coordinates[0]);

    function moveStand(point: LatLon) {
        setDeviceError(undefined);
        onChange(point);
    }

    async function moveStandToDevice() {
        const point = await requestLocation();
        if (!point) {
            setDeviceError('Your location is not available. Tap the map instead.');
        } else if (!containsPoint(boundary, point)) {
            setDeviceError('You are outside the boundary. Tap the map instead.');
        } else {
            moveStand(point);
            mapRef.current?.flyTo(point);
        }
    }

    const errorMessage = deviceError ?? error;
    return (
        <View style={styles.mapSection}>
            <View style={styles.mapFrame}>
                <MapCanvas ref={mapRef} initialBounds={initialBounds} onPress={moveStand}>
                    <BoundaryLayer boundary={boundary} />
                    {location && <StandMarker location={location} onDragEnd={moveStand} />}
                </MapCanvas>
                <View style={styles.mapHint}>
                    <Tag
                        icon="gesture-tap"
                        tone={location ? 'neutral' : 'selection'}
                        label={
                            location ? 'Tap or drag to move it' : 'Tap the map to place the stand'
                        }
                    />
                </View>
                {!isDenied && (
                    <SquareButton
                        icon="crosshairs-gps"
                        label="Place at my location"
                        onPress={() => void moveStandToDevice()}
                        style={styles.locateButton}
                    />
                )}
            </View>
            {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
        </View>
    );
}
