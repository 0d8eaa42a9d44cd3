import { View } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { usePalette, useStyles } from '../../../theme';
import { MAP_COLORS } from '../../../theme/map-colors';
import { Typography } from '../../Common';
import { createStyles } from '../style';

const KEY_ROWS: { label: string; symbol: PathProps }[] = [
    {
        label: 'Scent cone, on the forecast wind',
        symbol: {
            d: 'M2 12L30 2Q34 12 30 22Z',
            stroke: MAP_COLORS.scentCone,
            fill: MAP_COLORS.scentCone,
        },
    },
    {
        label: 'Local scent, bent by hills and thermals',
        symbol: {
            d: 'M2 6Q22 0 33 12L24 22Q16 9 2 6Z',
            stroke: MAP_COLORS.scentPlume,
            fill: MAP_COLORS.scentPlumeFill,
            strokeDasharray: [3, 4],
        },
    },
    { label: 'Air flow: longer is faster', symbol: { d: 'M5 12H29M23 8L29 12L23 16' } },
    {
        label: 'Swirling air on lee ground',
        symbol: { d: 'M17 12a2 2 0 0 1 4 0a4 4 0 0 1-8 0a6 6 0 0 1 12 0a8 8 0 0 1-16 0' },
    },
];

export function ScentKey() {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    return (
        <View style={styles.section}>
            {KEY_ROWS.map(({ label, symbol }) => (
                <View key={label} style={styles.row}>
                    <Svg aria-hidden width={36} height={24}>
                        <Path
                            fill="none"
                            fillOpacity={0.3}
                            stroke={palette.heading}
                            strokeWidth={2}
                            strokeLinecap="round"
                            strokeLinejoin="round"
                            {...symbol}
                        />
                    </Svg>
                    <Typography variant="caption" style={styles.fill}>
                        {label}
                    </Typography>
                </View>
            ))}
        </View>
    );
}
