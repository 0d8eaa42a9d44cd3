import { expandBounds, getBounds, toPosition } from '@leeside/core/geo';
import type { LatLon, Property } from '@leeside/core/model';
import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useFeatures } from '../../hooks/useFeatures';
import { useStands } from '../../hooks/useStands';
import { SIZE, useStyles } from '../../theme';
import { CompactText, FieldError, SquareButton, Tag, useContentStyle } from '../Common';
import { FeatureLayer } from '../Features';
import {
    BoundaryLayer,
    MapCanvas,
    type MapHandle,
    PropertyRelief,
    StandDots,
    StandMarker,
} from '../Map';
import { createStyles } from './style';
import { useDevicePlacement } from './useDevicePlacement';

/** The ground shown on each side of a stand that already has a location. */
const STAND_VIEW_RADIUS_M = 250;

interface StandLocationMapProps {
    property: Property;
    /** Undefined for a new stand. */
    standId: string | undefined;
    location: LatLon | null;
    error: string | undefined;
    onChange: (location: LatLon) => void;
}

export function StandLocationMap({
    property,
    standId,
    location,
    error,
    onChange,
}: StandLocationMapProps) {
    const styles = useStyles(createStyles);
    const contentStyle = useContentStyle();
    const mapRef = useRef<MapHandle>(null);
    const { boundary } = property;
    const features = useFeatures(property.id);
    const stands = useStands(property.id);
    const otherStands = useMemo(() => stands.filter(({ id }) => id !== standId), [stands, standId]);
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

    const placementHint = location ? 'Tap the map to move it' : 'Tap the map to place it';
    return (
        <View style={[contentStyle, styles.mapSection, location && styles.mapAboveFields]}>
            <View style={styles.mapFrame}>
                <MapCanvas
                    // Placing the stand shrinks the map, which then mounts again around the stand.
                    key={location ? 'stand' : 'property'}
                    ref={mapRef}
                    initialBounds={initialBounds}
                    padding={{ top: location ? 0 : SIZE.squareButton }}
                    onPress={moveStand}
                >
                    <PropertyRelief propertyId={property.id} />
                    <BoundaryLayer boundary={boundary} />
                    <FeatureLayer features={features} />
                    <StandDots stands={otherStands} />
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
            <CompactText>
                <FieldError message={device.error ?? error} />
            </CompactText>
        </View>
    );
}
