import { expandBounds, getBounds, getVertices } from '@leeside/core/geo';
import type { Feature, FeatureKind, Property } from '@leeside/core/model';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useFeatures } from '../../hooks/useFeatures';
import { usePreferences } from '../../hooks/usePreferences';
import { useProperty } from '../../hooks/useProperty';
import { useStands } from '../../hooks/useStands';
import { FEATURE_COLORS } from '../../theme/map-colors';
import {
    describeFeature,
    FEATURE_KIND_EFFECTS,
    FEATURE_KIND_NOUNS,
    FeatureLayer,
} from '../Features';
import {
    BoundaryLayer,
    DeviceLocationLayer,
    LocateButton,
    type MapHandle,
    PropertyRelief,
    StandDots,
} from '../Map';
import { useShowOnMap } from '../MapTab/useShowOnMap';
import { DrawingSummary, ShapeEditorLayout, useShapeEditor } from '../ShapeEditor';
import { FeatureForm } from './FeatureForm';
import { suggestFeatureName } from './suggest-name';
import { useFeatureForm } from './useFeatureForm';

const SHAPE_MARGIN_M = 60;

interface FeatureEditorProps {
    /** The property that the editor was opened from. */
    initialProperty: Property;
    initialKind?: FeatureKind;
    /** The record as it was when the editor opened, or undefined for a new one. */
    feature?: Feature;
}

const getPropertyBounds = ({ boundary }: Property) => getBounds(getVertices(boundary));

export function FeatureEditor({
    initialProperty,
    initialKind = 'trail',
    feature,
}: FeatureEditorProps) {
    const navigation = useNavigation();
    const showOnMap = useShowOnMap();
    const device = useDeviceLocation();
    const mapRef = useRef<MapHandle>(null);
    const featureForm = useFeatureForm(initialProperty.id, feature, initialKind);
    const { form, kind, vertices, geometry, geometryError } = featureForm;
    const { units } = usePreferences();
    const property = useProperty(featureForm.selectedPropertyId) ?? initialProperty;
    const stands = useStands(property.id);
    const features = useFeatures(property.id);
    const otherFeatures = useMemo(
        () => features.filter(({ id }) => id !== feature?.id),
        [features, feature]
    );
    const editor = useShapeEditor({
        vertices,
        onChange: (nextVertices) => form.setValue('vertices', nextVertices),
        isClosed: kind !== 'trail',
        insertAt: feature ? 'nearestEdge' : 'end',
    });

    function selectProperty(nextProperty: Property) {
        form.setValue('propertyId', nextProperty.id);
        if (vertices.length === 0) mapRef.current?.fitBounds(getPropertyBounds(nextProperty));
    }

    function closeEditor(featureId: string) {
        navigation.goBack();
        if (property.id !== initialProperty.id) showOnMap(property.id, { featureId });
    }

    const firstStep =
        kind === 'trail'
            ? 'Tap along it, end to end.'
            : 'Tap each corner in order, all the way around.';
    return (
        <ShapeEditorLayout
            editor={editor}
            color={FEATURE_COLORS[kind]}
            mapRef={mapRef}
            initialBounds={
                vertices.length > 0
                    ? expandBounds(getBounds(vertices), SHAPE_MARGIN_M)
                    : getPropertyBounds(property)
            }
            mapContent={
                <>
                    <PropertyRelief propertyId={property.id} />
                    <BoundaryLayer boundary={property.boundary} />
                    <FeatureLayer features={otherFeatures} />
                    <StandDots stands={stands} />
                    {device.location && <DeviceLocationLayer location={device.location} />}
                </>
            }
            actions={
                <LocateButton
                    device={device}
                    onLocated={(location) => mapRef.current?.flyTo(location)}
                    onUnavailable={() => mapRef.current?.fitBounds(getPropertyBounds(property))}
                />
            }
        >
            <DrawingSummary
                editor={editor}
                size={geometry && describeFeature({ kind, geometry }, units)}
                startTitle={`Draw a ${FEATURE_KIND_NOUNS[kind]}`}
                startHint={`${firstStep} ${FEATURE_KIND_EFFECTS[kind]}`}
                error={geometryError}
            />
            <FeatureForm
                feature={feature}
                property={property}
                featureForm={featureForm}
                defaultName={suggestFeatureName(kind, otherFeatures)}
                onPropertyChange={selectProperty}
                onSaved={closeEditor}
            />
        </ShapeEditorLayout>
    );
}
