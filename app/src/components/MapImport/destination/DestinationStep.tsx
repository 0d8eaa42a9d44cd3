import { expandBounds, getBounds, getVertices } from '@leeside/core/geo';
import { getItemBounds, type MapItem } from '@leeside/core/map-import';
import { formatCount } from '@leeside/core/units';
import { useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../../theme';
import { Backdrop } from '../../Artwork';
import { Button, Card, FrostedLayout, Notice, Typography } from '../../Common';
import type { NamedMapFile } from '../file/ReadingProgress';
import { ItemLayer } from '../ItemLayer';
import { PreviewMap } from '../PreviewMap';
import { createStyles } from '../style';
import { BoundaryField } from './BoundaryField';
import { DestinationField } from './DestinationField';
import { NewPropertyFields } from './NewPropertyFields';
import type { DestinationForm, ImportTarget } from './useDestinationForm';

const SHAPE_NOUNS = { Point: 'pin', LineString: 'line', Polygon: 'area' };
const ITEM_MARGIN_M = 100;
/** The map's share of the window height. It keeps Continue visible on a small phone. */
const MAP_FRACTION = 0.22;

function describeContents(items: readonly MapItem[]): string {
    return Object.entries(SHAPE_NOUNS)
        .flatMap(([type, noun]) => {
            const count = items.filter(({ geometry }) => geometry.type === type).length;
            return count > 0 ? formatCount(count, noun) : [];
        })
        .join(' · ');
}

interface DestinationStepProps {
    mapFile: NamedMapFile;
    destinationForm: DestinationForm;
    onContinue: (target: ImportTarget) => void;
}

export function DestinationStep({ mapFile, destinationForm, onContinue }: DestinationStepProps) {
    const styles = useStyles(createStyles);
    const mapHeight = Math.round(useWindowDimensions().height * MAP_FRACTION);
    const { property, boundaryOption } = destinationForm;
    const boundary = property?.boundary ?? boundaryOption?.polygon;
    const bounds = boundary
        ? getBounds(getVertices(boundary))
        : expandBounds(getItemBounds(mapFile.items), ITEM_MARGIN_M);

    return (
        <FrostedLayout backdrop={<Backdrop />} showBack>
            <View>
                <Typography variant="modalTitle" numberOfLines={1}>
                    {mapFile.fileName}
                </Typography>
                <Typography>{describeContents(mapFile.items)}</Typography>
            </View>
            <PreviewMap
                bounds={bounds}
                boundary={boundary}
                propertyId={property?.id}
                style={[styles.stillMap, { height: mapHeight }]}
            >
                <ItemLayer variant="plain" items={mapFile.items} />
            </PreviewMap>
            <Card style={styles.menu}>
                <DestinationField {...destinationForm} />
                {!property && <BoundaryField {...destinationForm} />}
            </Card>
            {property?.role === 'member' && (
                <Notice
                    tone="info"
                    message="You can add trails and zones here. Only the owner can add stands."
                />
            )}
            {property ? (
                <Button
                    title="Continue"
                    onPress={() => onContinue({ ...property, isOwner: property.role === 'owner' })}
                />
            ) : (
                <NewPropertyFields
                    items={mapFile.items}
                    destinationForm={destinationForm}
                    onContinue={onContinue}
                />
            )}
        </FrostedLayout>
    );
}
