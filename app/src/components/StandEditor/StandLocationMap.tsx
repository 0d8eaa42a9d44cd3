import { expandBounds, getBounds, toPosition } from '@leeside/core/geo';
import type { LatLon, Property } from '@leeside/core/model';
import { useRef } from 'react';
import { View } from 'react-native';
import { useFeatures } from '../../hooks/useFeatures';
import { useStyles } from '../../theme';
import { CompactText, Notice, SquareButton, Tag } from '../Common';
import { FeatureLayer } from '../Features';
import { BoundaryLayer, MapCanvas, type MapHandle, PropertyRelief, StandMarker } from '../Map';
import { createStyles } from './style';
import { useDevicePlacement } from './useDevicePlacement';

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
    const { boundary } = property;
    const features = useFeatures(property.id);
    const device = useDevicePlacement(boundary, (point) => {
        onChange(point);
        mapRef.current?.flyTo(point);
    });
    const initialBounds = location
        ? expandBounds(getBounds([toPosition(location)]), STAND_VIEW_RADIUS_M)
        : getBounds(boundary.coordinates[0]);

    function moveStand(point: LatLon) {
        device.cancelPlacement();
        onChange(point);
    }

    const placementHint = location ? 'Tap the map to move it' : 'Tap the map to place the stand';
    const errorMessage = device.error ?? error;
    return (
        <View style={styles.mapSection}>
            <View style={styles.mapFrame}>
                <MapCanvas ref={mapRef} initialBounds={initialBounds} onPress={moveStand}>
                    <PropertyRelief propertyId={property.id} />
                    <BoundaryLayer boundary={boundary} />
                    <FeatureLayer features={features} />
                    {location && <StandMarker location={location} onDragEnd={moveStand} />}
                </MapCanvas>
                <View style={styles.mapHint}>
                    <CompactText>
                        <Tag
                            icon="gesture-tap"
                            tone={location ? 'neutral' : 'selection'}
                            label={device.isLocating ? 'Finding your location…' : placementHint}
                        />
                    </CompactText>
                </View>
                {!device.isDenied && (
                    <SquareButton
                        icon="crosshairs-gps"
                        label="Place at my location"
                        disabled={device.isLocating}
                        onPress={() => void device.requestPlacement()}
                        style={styles.locateButton}
                    />
                )}
            </View>
            {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
        </View>
    );
}
