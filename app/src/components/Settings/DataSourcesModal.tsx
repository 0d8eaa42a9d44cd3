import { View } from 'react-native';
import { MenuRow, ModalCard, Typography, type IconName } from '../Common';

const DATA_SOURCES: readonly { icon: IconName; title: string; credit: string }[] = [
    { icon: 'weather-windy', title: 'Weather', credit: 'NOAA National Weather Service' },
    { icon: 'terrain', title: 'Elevation', credit: 'USGS 3D Elevation Program' },
    { icon: 'forest-outline', title: 'Tree canopy', credit: 'USDA Forest Service' },
    { icon: 'barley', title: 'Land cover', credit: 'MRLC National Land Cover Database' },
    { icon: 'map-outline', title: 'Maps', credit: 'USGS The National Map, MapLibre' },
    { icon: 'vector-polyline', title: 'State lines', credit: 'US Census Bureau' },
];

export function DataSourcesModal({ visible, onClose }: { visible: boolean; onClose: () => void }) {
    return (
        <ModalCard visible={visible} title="Data sources" onClose={onClose}>
            <Typography color="caption">
                Leeside is built on public data. Each layer and score names the sources it used.
            </Typography>
            <View>
                {DATA_SOURCES.map(({ icon, title, credit }) => (
                    <MenuRow key={title} icon={icon} title={title} subtitle={credit} />
                ))}
            </View>
        </ModalCard>
    );
}
