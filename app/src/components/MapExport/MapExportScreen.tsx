import { exportMap, exportSits, type MapFormat } from '@leeside/core/map-export';
import type { Property } from '@leeside/core/model';
import { formatCount } from '@leeside/core/units';
import { useState } from 'react';
import { View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFeatures } from '../../hooks/useFeatures';
import { useHunts } from '../../hooks/useHunts';
import { useMemberships } from '../../hooks/useMemberships';
import { useProperty } from '../../hooks/useProperty';
import { useRecords } from '../../hooks/useRecords';
import { useStands } from '../../hooks/useStands';
import type { RootScreenProps } from '../../navigation/routes';
import { shareFile } from '../../services/share-file.service';
import { useStyles } from '../../theme';
import { Backdrop } from '../Artwork';
import {
    Button,
    Card,
    ErrorNotice,
    FrostedLayout,
    MenuRow,
    MissingRecordScreen,
    Typography,
    type IconName,
} from '../Common';
import { createStyles } from './style';

interface FormatOption {
    format: MapFormat | 'csv';
    title: string;
    subtitle: string;
    icon: IconName;
}

const FORMAT_OPTIONS: FormatOption[] = [
    {
        format: 'gpx',
        title: 'GPX',
        subtitle: 'The map, for a GPS or an app',
        icon: 'crosshairs-gps',
    },
    { format: 'kml', title: 'KML', subtitle: 'The map, for Google Earth', icon: 'earth' },
    {
        format: 'geojson',
        title: 'GeoJSON',
        subtitle: 'The map, for GIS tools',
        icon: 'vector-polygon',
    },
    { format: 'csv', title: 'CSV', subtitle: 'The sits, for a spreadsheet', icon: 'table' },
];

function ExportForm({ property }: { property: Property }) {
    const styles = useStyles(createStyles);
    const stands = useStands(property.id);
    const standsWithArchived = useRecords('stands');
    const features = useFeatures(property.id);
    const hunts = useHunts(property.id);
    const members = useMemberships(property.id);
    const { runAction, isRunning, errorMessage } = useAsyncAction();
    const [{ format, title }, setOption] = useState(FORMAT_OPTIONS[0]);

    async function exportFile() {
        await shareFile(
            format === 'csv'
                ? exportSits({ property, stands: standsWithArchived, members, hunts })
                : exportMap({ property, stands, features }, format)
        );
    }

    const trailCount = features.filter(({ kind }) => kind === 'trail').length;
    const mapSummary =
        `Holds the boundary, ${formatCount(stands.length, 'stand')}, ` +
        `${formatCount(trailCount, 'trail')} and ${formatCount(features.length - trailCount, 'zone')}. ` +
        'Anyone with the file can see your spots.';
    const sitsSummary =
        hunts.length > 0
            ? `Holds ${formatCount(hunts.length, 'sit')}, each with its stand, hunter, weather, deer seen and notes.`
            : 'No sits are logged here yet. Open a stand and log one, then export.';

    return (
        <FrostedLayout backdrop={<Backdrop />} showBack>
            <View>
                <Typography variant="modalTitle">Export</Typography>
                <Typography numberOfLines={1}>{property.name}</Typography>
            </View>
            <Card role="radiogroup" aria-label="Format" style={styles.formats}>
                {FORMAT_OPTIONS.map((option) => (
                    <MenuRow
                        key={option.format}
                        {...option}
                        selected={option.format === format}
                        onPress={() => setOption(option)}
                    />
                ))}
            </Card>
            <Typography style={styles.summary}>
                {format === 'csv' ? sitsSummary : mapSummary}
            </Typography>
            <ErrorNotice message={errorMessage} />
            <Button
                title={`Export ${title}`}
                icon="export-variant"
                disabled={format === 'csv' && hunts.length === 0}
                loading={isRunning}
                onPress={() => runAction(exportFile)}
            />
        </FrostedLayout>
    );
}

export function MapExportScreen({ route }: Pick<RootScreenProps<'MapExport'>, 'route'>) {
    const property = useProperty(route.params.propertyId);
    return property ? <ExportForm property={property} /> : <MissingRecordScreen noun="property" />;
}
