import { toPosition } from '@leeside/core/geo';
import type { Property, Stand } from '@leeside/core/model';
import { findWeatherHour } from '@leeside/core/score';
import type { TimeInterval } from '@leeside/core/time';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useFeatures } from '../../hooks/useFeatures';
import { useForecast } from '../../hooks/useForecast';
import { useNow } from '../../hooks/useNow';
import { useTerrainAnalysis } from '../../hooks/useTerrainAnalysis';
import { useStyles } from '../../theme';
import { Card, CompactText, FloatingHeader, SquareButton } from '../Common';
import { FeatureLayer } from '../Features';
import {
    BaseMapButton,
    BoundaryLayer,
    DeviceLocationLayer,
    LocateButton,
    MapCanvas,
    ReliefLayer,
} from '../Map';
import { WindReadout } from '../MapTab/controls/WindReadout';
import { FlowLayer } from '../MapTab/layers/FlowLayer';
import { OutsideMask } from '../MapTab/layers/OutsideMask';
import { useCardLayout } from '../MapTab/useCardLayout';
import { EndpointMarkers } from './EndpointMarkers';
import { InferredGroundLayer } from './InferredGroundLayer';
import { MapKeyModal } from './MapKeyModal';
import { NoWalkPanel } from './NoWalkPanel';
import { RiskMarkers } from './RiskMarkers';
import { RouteLayer } from './RouteLayer';
import { createStyles, HEADER_HEIGHT, ROUTE_BOTTOM_MARGIN } from './style';
import { useWalk } from './useWalk';
import { useWalkCamera } from './useWalkCamera';
import { type LegName, WalkPanel } from './WalkPanel';

interface WalkInProps {
    property: Property;
    stand: Stand;
    interval: TimeInterval;
}

export function WalkIn({ property, stand, interval }: WalkInProps) {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const features = useFeatures(property.id);
    const analysis = useTerrainAnalysis(property.id);
    const forecast = useForecast(property.id);
    const device = useDeviceLocation();
    const isSitEnding = useNow() > (interval.startMs + interval.endMs) / 2;
    const [legName, setLegName] = useState<LegName>(isSitEnding ? 'wayOut' : 'wayIn');
    const [isKeyOpen, setIsKeyOpen] = useState(false);

    const result = useWalk(stand, interval);
    const walk = result?.status === 'found' ? result : undefined;
    const leg = walk?.[legName];
    const { cardBottom, handleCardLayout, mapInsets } = useCardLayout();
    const padding = { top: insets.top + HEADER_HEIGHT, bottom: mapInsets.padding.bottom };
    const { mapRef, bounds, viewport, setViewport } = useWalkCamera(
        leg?.path ?? [...property.boundary.coordinates[0], toPosition(stand)],
        padding.bottom
    );
    const showRoute = () => mapRef.current?.fitBounds(bounds);

    return (
        <View style={styles.fill}>
            <MapCanvas
                ref={mapRef}
                initialBounds={bounds}
                padding={padding}
                bottomMargin={ROUTE_BOTTOM_MARGIN}
                onViewportChange={setViewport}
            >
                {analysis && <ReliefLayer analysis={analysis} />}
                <OutsideMask boundary={property.boundary} />
                <BoundaryLayer boundary={property.boundary} />
                <FeatureLayer features={features} />
                {analysis && leg && (
                    <>
                        {leg.inferredGrounds.map((kind) => (
                            <InferredGroundLayer key={kind} analysis={analysis} kind={kind} />
                        ))}
                        <RouteLayer leg={leg} />
                    </>
                )}
                {analysis && leg && viewport && (
                    <FlowLayer
                        analysis={analysis}
                        conditions={leg.conditions}
                        viewport={viewport}
                    />
                )}
                {leg && viewport && <RiskMarkers leg={leg} viewport={viewport} />}
                <EndpointMarkers stand={stand} walk={walk} />
                {device.location && <DeviceLocationLayer location={device.location} />}
            </MapCanvas>

            <FloatingHeader
                actions={
                    <>
                        {leg && (
                            <WindReadout
                                weather={findWeatherHour(forecast, leg.conditions.timeMs)}
                                onPress={() => setIsKeyOpen(true)}
                            />
                        )}
                        <BaseMapButton />
                    </>
                }
            />

            <View style={[styles.bottomControls, { bottom: cardBottom }]}>
                <View style={styles.cameraButtons}>
                    {leg && (
                        <SquareButton
                            icon="fit-to-screen-outline"
                            label="Show the whole route"
                            onPress={showRoute}
                        />
                    )}
                    <LocateButton
                        device={device}
                        onLocated={(location) => mapRef.current?.flyTo(location)}
                        onUnavailable={showRoute}
                    />
                </View>
                <Card onLayout={handleCardLayout} style={styles.card}>
                    <ScrollView contentContainerStyle={styles.cardContent}>
                        <CompactText>
                            {result?.status === 'found' ? (
                                <WalkPanel
                                    property={property}
                                    walk={result}
                                    legName={legName}
                                    onChangeLeg={setLegName}
                                />
                            ) : (
                                <NoWalkPanel
                                    property={property}
                                    standId={stand.id}
                                    hasAnalysis={analysis !== undefined}
                                    failure={result}
                                />
                            )}
                        </CompactText>
                    </ScrollView>
                </Card>
            </View>

            {isKeyOpen && leg && (
                <MapKeyModal property={property} leg={leg} onClose={() => setIsKeyOpen(false)} />
            )}
        </View>
    );
}
