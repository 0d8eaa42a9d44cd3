import { type Bounds, expandBounds, getAcres, getBounds } from '@leeside/core/geo';
import { formatArea } from '@leeside/core/units';
import { useRef, useState } from 'react';
import { usePreferences } from '../../hooks/usePreferences';
import { useProperty } from '../../hooks/useProperty';
import type { RootScreenProps } from '../../navigation/routes';
import { MAP_COLORS } from '../../theme/map-colors';
import { Button, Notice, SquareButton, Typography } from '../Common';
import { DeviceLocationLayer, type MapHandle, PropertyRelief } from '../Map';
import {
    DrawingSummary,
    MIN_DRAWING_ZOOM,
    ShapeEditorLayout,
    useShapeEditor,
} from '../ShapeEditor';
import { BoundaryForm } from './BoundaryForm';
import { CoordinatesModal } from './CoordinatesModal';
import { NewPropertyForm } from './NewPropertyForm';
import { useLandFinder } from './useLandFinder';
import { usePropertyForm } from './usePropertyForm';

const LOWER_48_BOUNDS: Bounds = { west: -124, south: 25, east: -67, north: 49 };
const BOUNDARY_MARGIN_M = 150;

export function PropertyEditorScreen({ route }: RootScreenProps<'PropertyEditor'>) {
    const property = useProperty(route.params?.propertyId);
    const propertyForm = usePropertyForm(property);
    const { form, vertices, boundary, boundaryError } = propertyForm;
    const { units } = usePreferences();
    const editor = useShapeEditor({
        vertices,
        onChange: (nextVertices) => form.setValue('vertices', nextVertices),
        isClosed: true,
        insertAt: property ? 'nearestEdge' : 'end',
    });
    const mapRef = useRef<MapHandle>(null);
    const finder = useLandFinder(mapRef);
    const [isZoomedIn, setIsZoomedIn] = useState(false);
    const [isEnteringCoordinates, setIsEnteringCoordinates] = useState(false);

    const hasVertices = vertices.length > 0;
    const isDrawing = hasVertices || isZoomedIn;
    const openCoordinates = () => setIsEnteringCoordinates(true);
    const locateDevice = () => void finder.showDeviceLocation();
    const saveForm = property ? (
        <BoundaryForm property={property} propertyForm={propertyForm} />
    ) : (
        <NewPropertyForm propertyForm={propertyForm} />
    );

    return (
        <ShapeEditorLayout
            editor={editor}
            color={MAP_COLORS.boundary}
            mapRef={mapRef}
            initialBounds={
                hasVertices ? expandBounds(getBounds(vertices), BOUNDARY_MARGIN_M) : LOWER_48_BOUNDS
            }
            onViewportChange={({ zoom }) => setIsZoomedIn(zoom >= MIN_DRAWING_ZOOM)}
            mapContent={
                <>
                    <PropertyRelief propertyId={property?.id} />
                    {finder.deviceLocation && (
                        <DeviceLocationLayer location={finder.deviceLocation} />
                    )}
                </>
            }
            actions={
                isDrawing && (
                    <>
                        <SquareButton
                            icon="map-search-outline"
                            label="Enter coordinates"
                            onPress={openCoordinates}
                        />
                        {!finder.isDenied && (
                            <SquareButton
                                icon="crosshairs-gps"
                                label="My location"
                                onPress={locateDevice}
                            />
                        )}
                    </>
                )
            }
        >
            {finder.status === 'failed' && !hasVertices && (
                <Notice message="Your location is not available. Enter coordinates or zoom in." />
            )}
            {isDrawing ? (
                <>
                    <DrawingSummary
                        editor={editor}
                        size={boundary && formatArea(getAcres(boundary), units)}
                        startTitle="Draw the boundary"
                        startHint="Tap each corner of your land in order, all the way around."
                        error={boundaryError}
                    />
                    {saveForm}
                </>
            ) : (
                <>
                    <Typography variant="modalTitle">Find your land</Typography>
                    <Typography color="caption">
                        Zoom in on the map, or jump straight to it.
                    </Typography>
                    {!finder.isDenied && (
                        <Button
                            title="Use my location"
                            icon="crosshairs-gps"
                            onPress={locateDevice}
                            loading={finder.status === 'locating'}
                        />
                    )}
                    <Button
                        title="Enter coordinates"
                        icon="map-search-outline"
                        variant="secondary"
                        onPress={openCoordinates}
                    />
                </>
            )}
            <CoordinatesModal
                visible={isEnteringCoordinates}
                onClose={() => setIsEnteringCoordinates(false)}
                onSubmit={finder.showLocation}
            />
        </ShapeEditorLayout>
    );
}
