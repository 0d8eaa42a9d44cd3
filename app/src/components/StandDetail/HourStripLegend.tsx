import Svg, { Rect } from 'react-native-svg';
import { usePalette } from '../../theme';
import { ChartLegend } from '../Common';
import { getBarAppearance } from './bar-appearance';

const ENTRIES = [
    { windMatch: 'good', label: 'Good wind' },
    { windMatch: 'marginal', label: 'Marginal' },
    { windMatch: 'wrong', label: 'Wrong or unknown' },
] as const;

export function HourStripLegend() {
    const palette = usePalette();
    const entries = ENTRIES.map(({ windMatch, label }) => ({
        label,
        swatch: (
            <Svg width={10} height={14}>
                <Rect
                    x={0.5}
                    y={0.5}
                    width={9}
                    height={13}
                    rx={2}
                    {...getBarAppearance(windMatch, palette)}
                />
            </Svg>
        ),
    }));
    return <ChartLegend entries={entries} />;
}
