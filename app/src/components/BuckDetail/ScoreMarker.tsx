import type { YearScore } from '@leeside/core/vault';
import { Circle, Path } from 'react-native-svg';
import { usePalette } from '../../theme';

export const MARKER_SIZE = 18;

/** An SVG mark. An estimate is a hollow ring, and a taped score is a solid diamond. */
export function ScoreMarker({ kind, x, y }: { kind: YearScore['kind']; x: number; y: number }) {
    const palette = usePalette();
    if (kind === 'taped') {
        return <Path d={`M${x} ${y - 9}l9 9l-9 9l-9 -9z`} fill={palette.onControl} />;
    }
    return (
        <Circle
            cx={x}
            cy={y}
            r={5}
            fill={palette.chartBottom}
            stroke={palette.activeTab}
            strokeWidth={2.5}
        />
    );
}
