import type { ScoredYear } from '@leeside/core/vault';
import { useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Svg from 'react-native-svg';
import { useStyles } from '../../theme';
import { ChartLegend, ChartPanel, Touchable, Typography, type TypographyProps } from '../Common';
import { formatScore } from '../Vault';
import { createGrowthScale } from './growth-scale';
import { GrowthPlot } from './GrowthPlot';
import { MARKER_SIZE, ScoreMarker } from './ScoreMarker';
import { createStyles } from './style';

const MIN_COLUMN_WIDTH = 60;
const LEGEND_LABELS = { estimate: 'Estimate and range', taped: 'Taped' };

interface GrowthChartProps {
    /** Oldest first. */
    scoredYears: ScoredYear[];
    selectedYear: number;
    onSelect: (year: number) => void;
}

/** Chart labels have fixed positions. The year's card repeats them in text that scales. */
function ChartLabel(props: TypographyProps) {
    return (
        <Typography
            variant="caption"
            color="onControl"
            allowFontScaling={false}
            numberOfLines={1}
            {...props}
        />
    );
}

export function GrowthChart({ scoredYears, selectedYear, onSelect }: GrowthChartProps) {
    const styles = useStyles(createStyles);
    const scrollRef = useRef<ScrollView>(null);
    const [viewportWidth, setViewportWidth] = useState(0);
    // Only whole columns are in view, because a clipped "132" reads as "32".
    const fittingCount = Math.max(1, Math.floor(viewportWidth / MIN_COLUMN_WIDTH));
    const visibleCount = Math.min(fittingCount, scoredYears.length);
    const columnWidth = Math.max(MIN_COLUMN_WIDTH, viewportWidth / visibleCount);
    const scale = createGrowthScale(scoredYears);
    const kinds = [...new Set(scoredYears.map(({ score }) => score.kind))];

    const selectedIndex = scoredYears.filter(({ year }) => year < selectedYear).length;
    const scrollX = (selectedIndex - Math.floor(visibleCount / 2)) * columnWidth;
    const centerSelection = useCallback(() => {
        scrollRef.current?.scrollTo({ x: scrollX, animated: false });
    }, [scrollX]);
    useEffect(centerSelection, [centerSelection]);

    return (
        <ChartPanel>
            <View style={styles.chart}>
                <View aria-hidden style={styles.axis}>
                    {scale.ticks.map((tick) => (
                        <ChartLabel key={tick} style={[styles.tick, { top: scale.getY(tick) }]}>
                            {tick}″
                        </ChartLabel>
                    ))}
                </View>
                <ScrollView
                    ref={scrollRef}
                    horizontal
                    alwaysBounceHorizontal={false}
                    snapToInterval={columnWidth}
                    onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
                    onContentSizeChange={centerSelection}
                    style={styles.fill}
                >
                    <View aria-hidden style={styles.plot}>
                        <GrowthPlot
                            scoredYears={scoredYears}
                            scale={scale}
                            columnWidth={columnWidth}
                        />
                    </View>
                    {scoredYears.map(({ year, score }) => (
                        <Touchable
                            key={year}
                            aria-label={`${year}: ${score.kind}, ${formatScore(score)} inches`}
                            onPress={() => onSelect(year)}
                            style={[styles.chartColumn, { width: columnWidth }]}
                        >
                            {year === selectedYear && <View style={styles.columnHighlight} />}
                            <ChartLabel variant="chip">{formatScore(score)}</ChartLabel>
                            <ChartLabel>{year}</ChartLabel>
                        </Touchable>
                    ))}
                </ScrollView>
            </View>
            <ChartLegend
                entries={kinds.map((kind) => ({
                    label: LEGEND_LABELS[kind],
                    swatch: (
                        <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
                            <ScoreMarker kind={kind} x={MARKER_SIZE / 2} y={MARKER_SIZE / 2} />
                        </Svg>
                    ),
                }))}
            />
        </ChartPanel>
    );
}
