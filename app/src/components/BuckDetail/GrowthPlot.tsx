import type { ScoredYear } from '@leeside/core/vault';
import Svg, { Line, Polyline, Rect } from 'react-native-svg';
import { usePalette } from '../../theme';
import { PLOT_HEIGHT, type GrowthScale } from './growth-scale';
import { ScoreMarker } from './ScoreMarker';

const RANGE_WIDTH = 32;

interface GrowthPlotProps {
    scoredYears: ScoredYear[];
    scale: GrowthScale;
    columnWidth: number;
}

export function GrowthPlot({ scoredYears, scale: { ticks, getY }, columnWidth }: GrowthPlotProps) {
    const palette = usePalette();
    const width = columnWidth * scoredYears.length;
    const points = scoredYears.map(({ score }, index) => ({
        ...score,
        x: (index + 0.5) * columnWidth,
        y: getY(score.inches),
    }));
    return (
        <Svg width={width} height={PLOT_HEIGHT}>
            {ticks.map((tick) => (
                <Line
                    key={tick}
                    x2={width}
                    y1={getY(tick)}
                    y2={getY(tick)}
                    stroke={palette.onControl}
                    strokeOpacity={0.16}
                />
            ))}
            {points.map(
                ({ x, range }) =>
                    range && (
                        <Rect
                            key={x}
                            x={x - RANGE_WIDTH / 2}
                            y={getY(range.high)}
                            width={RANGE_WIDTH}
                            height={getY(range.low) - getY(range.high)}
                            rx={2}
                            fill={palette.activeTab}
                            fillOpacity={0.4}
                        />
                    )
            )}
            {points.length > 1 && (
                <Polyline
                    points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
                    fill="none"
                    stroke={palette.onControl}
                    strokeWidth={2}
                />
            )}
            {points.map(({ kind, x, y }) => (
                <ScoreMarker key={x} kind={kind} x={x} y={y} />
            ))}
        </Svg>
    );
}
