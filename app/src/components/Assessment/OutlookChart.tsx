import type { OutlookWeek } from '@leeside/core/outlook';
import { containsDate } from '@leeside/core/rut';
import { formatDate, type LocalDate } from '@leeside/core/time';
import Svg, { Circle, G, Line, Rect, Text } from 'react-native-svg';
import { FONT_FAMILY, usePalette } from '../../theme';
import { getScoreRange } from './score-range';
import { OUTLOOK_CHART_HEIGHT } from './style';

// Vertical positions, in points from the top of the chart.
const NOW_LABEL_Y = 11;
const PLOT_TOP = 16;
const BAR_BASELINE = OUTLOOK_CHART_HEIGHT - 24;
const MAX_BAR_HEIGHT = BAR_BASELINE - PLOT_TOP - 8;
const AXIS_LABEL_Y = OUTLOOK_CHART_HEIGHT - 3;

const BAR_INSET = 2;
const LABEL_HALF_WIDTH = 14;

interface OutlookChartProps {
    weeks: readonly OutlookWeek[];
    selectedWeek: OutlookWeek;
    today: LocalDate;
    width: number;
}

/** A month is labeled under the week that contains its 15th. */
function getMonthLabel(week: OutlookWeek): string | null {
    const midMonth = `${week.start.slice(0, 7)}-15`;
    return containsDate(week, midMonth) ? formatDate(midMonth, 'month') : null;
}

/** A bar for each week, with a dot at the forecast's figure. Past weeks are dimmed. */
export function OutlookChart({ weeks, selectedWeek, today, width }: OutlookChartProps) {
    const palette = usePalette();
    const weekWidth = width / weeks.length;
    const { minScore, maxScore } = getScoreRange(weeks);
    const getY = (score: number) =>
        BAR_BASELINE - ((score - minScore) / (maxScore - minScore)) * MAX_BAR_HEIGHT;
    const labelProps = {
        fill: palette.onControl,
        fontFamily: FONT_FAMILY.medium,
        fontSize: 13,
        textAnchor: 'middle',
    } as const;

    return (
        <Svg width={width} height={OUTLOOK_CHART_HEIGHT}>
            <Rect
                x={weeks.indexOf(selectedWeek) * weekWidth + 0.75}
                y={PLOT_TOP}
                width={weekWidth - 1.5}
                height={BAR_BASELINE - PLOT_TOP + 3}
                rx={4}
                fill="none"
                stroke={palette.onControl}
                strokeWidth={1.5}
            />
            {weeks.map((week, index) => {
                const centerX = (index + 0.5) * weekWidth;
                const labelX = Math.min(
                    width - LABEL_HALF_WIDTH,
                    Math.max(LABEL_HALF_WIDTH, centerX)
                );
                const monthLabel = getMonthLabel(week);
                const isPeak = week.peakDayCount > 0;
                return (
                    <G key={week.start}>
                        <Rect
                            x={index * weekWidth + BAR_INSET}
                            y={getY(week.score)}
                            width={weekWidth - 2 * BAR_INSET}
                            height={BAR_BASELINE - getY(week.score)}
                            rx={2}
                            fill={isPeak ? palette.activeTab : palette.onControl}
                            fillOpacity={isPeak ? 1 : 0.55}
                            opacity={week.end < today ? 0.6 : 1}
                        />
                        {containsDate(week, today) && (
                            <>
                                <Text {...labelProps} x={labelX} y={NOW_LABEL_Y}>
                                    Now
                                </Text>
                                <Line
                                    x1={centerX}
                                    x2={centerX}
                                    y1={PLOT_TOP}
                                    y2={getY(week.score)}
                                    stroke={palette.onControl}
                                    strokeDasharray="2 3"
                                />
                            </>
                        )}
                        {week.forecast && (
                            <Circle
                                testID="forecast-marker"
                                cx={centerX}
                                cy={getY(week.forecast.score)}
                                r={5.5}
                                fill={palette.blaze}
                                stroke={palette.onControl}
                                strokeWidth={1.5}
                            />
                        )}
                        {monthLabel ? (
                            <Text {...labelProps} x={labelX} y={AXIS_LABEL_Y}>
                                {monthLabel}
                            </Text>
                        ) : null}
                    </G>
                );
            })}
        </Svg>
    );
}
