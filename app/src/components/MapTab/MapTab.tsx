import type { Property, StandFields } from '@leeside/core/model';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useFeatures } from '../../hooks/useFeatures';
import { useLimitGate } from '../../hooks/useLimitGate';
import { useScouting } from '../../hooks/useScouting';
import { useStands } from '../../hooks/useStands';
import { useTerrainAnalysis } from '../../hooks/useTerrainAnalysis';
import type { RootNavigation } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { Card, CompactText, SquareButton } from '../Common';
import { DeviceLocationLayer, LocateButton, MapCanvas } from '../Map';
import { HourSlider } from './controls/HourSlider';
import { ScentAlert } from './controls/ScentAlert';
import { ScoutingPanel } from './controls/ScoutingPanel';
import { SelectionPanel } from './controls/SelectionPanel';
import { WeatherStatus } from './controls/WeatherStatus';
import { WindReadout } from './controls/WindReadout';
import { PropertyLayers } from './layers/PropertyLayers';
import { type MapModal, MapModals } from './modals/MapModals';
import { createStyles, TYPICAL_CARD_HEIGHT, UNSCOUTED_CARD_HEIGHT } from './style';
import { useCardLayout } from './useCardLayout';
import { useLayerSettings } from './useLayerSettings';
import { useMapContent } from './useMapContent';
import { useMapHour } from './useMapHour';
import { useMapSelection } from './useMapSelection';
import { useCardClearance, usePropertyCamera } from './usePropertyCamera';

export const MapTab = memo(function MapTab({ property }: { property: Property }) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const checkLimit = useLimitGate();
    const stands = useStands(property.id);
    const features = useFeatures(property.id);
    const analysis = useTerrainAnalysis(property.id);
    const device = useDeviceLocation();
    const settings = useLayerSettings();
    const hour = useMapHour(property);
    const camera = usePropertyCamera(property.boundary);
    const { mapRef, viewport } = camera;
    const corridors = analysis?.corridors;
    const { selection, setFocus } = useMapSelection({ features, corridors, mapRef });
    const [modal, setModal] = useState<MapModal | null>(null);
    const { doneRun } = useScouting(property.id);
    const { cardBottom, handleCardLayout, mapInsets } = useCardLayout(
        doneRun ? TYPICAL_CARD_HEIGHT : UNSCOUTED_CARD_HEIGHT
    );
    useCardClearance(camera, mapInsets.padding.bottom, selection !== undefined);
    const content = useMapContent({
        analysis,
        conditions: hour.conditions,
        settings,
        stands,
        viewport,
    });

    const openLayers = () => setModal({ kind: 'layers' });
    const openScent = () => setModal({ kind: 'scent' });
    const showProperty = () => mapRef.current?.fitBounds(camera.bounds);
    const clearSelection = () => setFocus(undefined);

    function openStandEditor(initialValues?: Partial<StandFields>) {
        setModal(null);
        const propertyId = property.id;
        void checkLimit('stands', { propertyId }).then((isAllowed) => {
            if (isAllowed) navigation.navigate('StandEditor', { propertyId, initialValues });
        });
    }

    return (
        <View style={styles.fill}>
            <MapCanvas
                ref={mapRef}
                initialBounds={camera.bounds}
                {...mapInsets}
                onPress={clearSelection}
                onLongPress={(location) => setModal({ kind: 'cell', location })}
                onViewportChange={camera.setViewport}
            >
                <PropertyLayers
                    boundary={property.boundary}
                    stands={stands}
                    features={features}
                    content={content}
                    viewport={viewport}
                    selection={selection}
                    onFocus={setFocus}
                    onOpenModal={setModal}
                />
                {device.location && <DeviceLocationLayer location={device.location} />}
            </MapCanvas>

            <CompactText>
                <View style={styles.topControls}>
                    <View style={styles.topRow}>
                        <WindReadout weather={hour.weather} onPress={openScent} />
                        <SquareButton icon="layers" label="Layers" onPress={openLayers} />
                        <SquareButton
                            icon="draw"
                            label="Trails and zones"
                            onPress={() =>
                                navigation.navigate('Features', { propertyId: property.id })
                            }
                        />
                        {property.role === 'owner' && (
                            <SquareButton
                                icon="map-marker-plus"
                                label="Add a stand"
                                onPress={openStandEditor}
                            />
                        )}
                    </View>
                    {settings.overlayIds.includes('plumes') && (
                        <ScentAlert scents={content.scents} onPress={openScent} />
                    )}
                </View>

                <View style={[styles.bottomControls, { bottom: cardBottom }]}>
                    <View style={styles.cameraButtons}>
                        {!camera.isPropertyFramed && (
                            <SquareButton
                                icon="fit-to-screen-outline"
                                label="Show the whole property"
                                onPress={showProperty}
                            />
                        )}
                        <LocateButton
                            device={device}
                            onLocated={(location) => mapRef.current?.flyTo(location)}
                            onUnavailable={showProperty}
                        />
                    </View>
                    <Card onLayout={handleCardLayout} style={styles.card}>
                        {selection ? (
                            <SelectionPanel
                                property={property}
                                selection={selection}
                                onClose={clearSelection}
                            />
                        ) : (
                            <>
                                <ScoutingPanel
                                    propertyId={property.id}
                                    hasAnalysis={analysis !== undefined}
                                    modelId={settings.modelId}
                                    bandMinimums={content.bandMinimums}
                                    onOpenLayers={openLayers}
                                />
                                {hour.hourStarts.length > 1 && (
                                    <HourSlider hour={hour} timeZone={property.timeZone} />
                                )}
                                <WeatherStatus property={property} />
                            </>
                        )}
                    </Card>
                </View>
            </CompactText>

            {modal && (
                <MapModals
                    modal={modal}
                    property={property}
                    analysis={analysis}
                    hour={hour}
                    settings={settings}
                    scents={content.scents}
                    onPlaceStand={openStandEditor}
                    onClose={() => setModal(null)}
                />
            )}
        </View>
    );
});
