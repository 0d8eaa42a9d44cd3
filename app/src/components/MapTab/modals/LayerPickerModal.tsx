import type { Property } from '@leeside/core/model';
import { MODEL_IDS, MODEL_LABELS, type ModelId } from '@leeside/core/terrain';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { Chip, type IconName, MenuRow, ModalCard, Notice, Typography } from '../../Common';
import { createStyles } from '../style';
import { type LayerSettings, OVERLAY_IDS, type OverlayId } from '../useLayerSettings';
import { BaseMapChips } from './BaseMapChips';
import { DataSources } from './DataSources';

const MODEL_ROWS: Record<ModelId, { icon: IconName; subtitle: string }> = {
    windThermal: { icon: 'weather-windy', subtitle: 'Where the air holds steady' },
    movement: { icon: 'map-marker-path', subtitle: 'Likely travel, bed to food' },
    bedding: { icon: 'pine-tree', subtitle: 'Likely bedding, in lee cover' },
    buckBedding: { icon: 'crown-outline', subtitle: 'Likely bedding, far from access' },
    standPlacement: { icon: 'ladder', subtitle: 'Travel in range, scent away' },
};

const OVERLAY_LABELS: Record<OverlayId, string> = {
    plumes: 'Local scent',
    flow: 'Air flow',
    corridors: 'Corridors',
    suggestions: 'Stand sites',
};

interface LayerPickerModalProps {
    property: Property;
    hasAnalysis: boolean;
    settings: LayerSettings;
    onClose: () => void;
}

export function LayerPickerModal({
    property,
    hasAnalysis,
    settings,
    onClose,
}: LayerPickerModalProps) {
    const styles = useStyles(createStyles);

    function handleSelect(modelId: ModelId | null) {
        settings.selectModel(modelId);
        onClose();
    }

    return (
        <ModalCard title="Layers" onClose={onClose}>
            <BaseMapChips onClose={onClose} />
            {hasAnalysis ? (
                <Typography variant="caption">
                    Color marks your best ground for the hour. Press and hold any spot to see why it
                    scored.
                </Typography>
            ) : (
                <Notice tone="info" message="Layers appear once scouting has run." />
            )}
            <View role="radiogroup" aria-label="Model layer">
                {MODEL_IDS.map((modelId) => (
                    <MenuRow
                        key={modelId}
                        {...MODEL_ROWS[modelId]}
                        title={MODEL_LABELS[modelId]}
                        selected={settings.modelId === modelId}
                        onPress={() => handleSelect(modelId)}
                    />
                ))}
                <MenuRow
                    icon="map-outline"
                    title="Map only"
                    selected={settings.modelId === null}
                    onPress={() => handleSelect(null)}
                />
            </View>
            <View role="group" aria-label="Overlays" style={styles.wrappingRow}>
                {OVERLAY_IDS.map((overlayId) => (
                    <Chip
                        key={overlayId}
                        label={OVERLAY_LABELS[overlayId]}
                        selected={settings.overlayIds.includes(overlayId)}
                        onPress={() => settings.toggleOverlay(overlayId)}
                    />
                ))}
            </View>
            <DataSources property={property} />
        </ModalCard>
    );
}
