import type { TerrainAnalysis } from '@leeside/core/terrain';
import { formatDistance } from '@leeside/core/units';
import { useNavigation } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { usePreferences } from '../../hooks/usePreferences';
import { useScouting } from '../../hooks/useScouting';
import { useTerrainAnalysis } from '../../hooks/useTerrainAnalysis';
import type { PropertyTabParamList } from '../../navigation/routes';
import { Button, Card, RowCard, Typography } from '../Common';
import { useShowOnMap } from '../MapTab/useShowOnMap';

function describeInference({ isBeddingInferred, isFoodInferred }: TerrainAnalysis): string {
    const kinds = [isBeddingInferred && 'bedding', isFoodInferred && 'food'].filter(Boolean);
    return kinds.length === 0
        ? 'Likely travel between the bedding and food you drew.'
        : `Likely travel, with ${kinds.join(' and ')} guessed from the cover. Draw your own zones to sharpen it.`;
}

export function CorridorList({ propertyId }: { propertyId: string }) {
    const navigation = useNavigation<BottomTabNavigationProp<PropertyTabParamList>>();
    const showOnMap = useShowOnMap();
    const analysis = useTerrainAnalysis(propertyId);
    const { doneRun } = useScouting(propertyId);
    const { units } = usePreferences();

    if (!analysis || analysis.corridors.length === 0) {
        return (
            <Card title={analysis ? 'No clear corridors' : 'No corridors yet'}>
                <Typography color="caption">
                    {analysis
                        ? 'Draw the bedding and food you know of, then run scouting again.'
                        : 'Run scouting to see the likely travel between bedding and food.'}
                </Typography>
                <Button
                    variant="secondary"
                    icon="map-outline"
                    title="Open the map"
                    onPress={() => navigation.navigate('Map')}
                />
            </Card>
        );
    }

    return (
        <>
            {analysis.corridors.map(({ rank, name, title, description, lengthM }) => (
                <RowCard
                    key={rank}
                    square={
                        <>
                            <Typography variant="number" color="onControl">
                                {rank}
                            </Typography>
                            <Typography variant="caption" color="onControl">
                                {formatDistance(lengthM, units)}
                            </Typography>
                        </>
                    }
                    title={title}
                    subtitle={description}
                    accessibilityLabel={`${name}, ${formatDistance(lengthM, units)}. ${description}`}
                    onPress={() => showOnMap(propertyId, { corridorRank: rank })}
                />
            ))}
            <Typography variant="caption">
                {describeInference(analysis)}
                {doneRun && ` Data: ${doneRun.sources.join(', ')}.`}
            </Typography>
        </>
    );
}
