import type { HourScore } from '@leeside/core/score';
import {
    formatHour,
    getLocalTime,
    HOUR_MS,
    intersectIntervals,
    type TimeInterval,
} from '@leeside/core/time';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';
import { FONT_FAMILY, usePalette } from '../../theme';
import { getBarAppearance } from './bar-appearance';
import { HOUR_STRIP_HEIGHT } from './style';

// Vertical positions, in points from the top of the strip.
const PLOT_TOP = 18;
const BAR_BASELINE = 132;
const MAX_BAR_HEIGHT = 100;
const WIND_ARROW_Y = 144;
const PLOT_BOTTOM = 156;
const AXIS_LABEL_Y = HOUR_STRIP_HEIGHT - 3;

const BAR_INSET = 2.5;
const NOW_LABEL_HALF_WIDTH = 14;
const AXIS_LABEL_TIMES = ['03:00', '06:00', '09:00', '12:00', '15:00', '18:00', '21:00'];

/** Points south, which is where a north wind blows. */
const WIND_ARROW_PATH = 'M0 5L-3.5 -4.5L0 -2.5L3.5 -4.5Z';

export interface HourStripProps {
    /** The consecutive hours of one day. */
    hours: readonly HourScore[];
    selectedHour: HourScore;
    legalLight: TimeInterval | null;
    nowMs: number;
    timeZone: string;
    width: number;
}

/** A bar and a wind arrow for each hour of a day, over a band that marks legal light. */
export function HourStrip({
    hours,
    selectedHour,
    legalLight,
    nowMs,
    timeZone,
    width,
}: HourStripProps) {
    const palette = usePalette();
    const hourWidth = width / hours.length;
    const dayStartMs = hours[0].hourStartMs;
    const day = { startMs: dayStartMs, endMs: dayStartMs + hours.length * HOUR_MS };
    const getX = (timeMs: number) => ((timeMs - dayStartMs) / HOUR_MS) * hourWidth;
    const light = legalLight && intersectIntervals(legalLight, day);
    const lightBand = light && {
        x: getX(light.startMs),
        y: PLOT_TOP,
        width: getX(light.endMs) - getX(light.startMs),
    };
    const nowX = getX(nowMs);
    const labelProps = {
        fill: palette.onControl,
        fontFamily: FONT_FAMILY.medium,
        fontSize: 12,
        textAnchor: 'middle',
    } as const;

    return (
        <Svg width={width} height={HOUR_STRIP_HEIGHT}>
            {lightBand && (
                <>
                    <Rect
                        {...lightBand}
                        testID="legal-light-band"
                        height={PLOT_BOTTOM - PLOT_TOP}
                        fill={palette.onControl}
                        fillOpacity={0.18}
                    />
                    <Rect {...lightBand} height={3} fill={palette.blaze} />
                </>
            )}
            {hours.map(({ hourStartMs, score, windMatch, weatherHour }) => {
                const x = getX(hourStartMs);
                const barHeight = Math.max(1, (score / 100) * MAX_BAR_HEIGHT);
                const windFromDeg = weatherHour?.windFromDeg ?? null;
                return (
                    <G key={hourStartMs}>
                        <Rect
                            x={x + BAR_INSET}
                            y={BAR_BASELINE - barHeight}
                            width={hourWidth - 2 * BAR_INSET}
                            height={barHeight}
                            rx={2}
                            {...getBarAppearance(windMatch, palette)}
                        />
                        {windFromDeg !== null && (
                            <Path
                                d={WIND_ARROW_PATH}
                                fill={palette.onControl}
                                transform={
                                    `translate(${x + hourWidth / 2} ${WIND_ARROW_Y}) ` +
                                    `rotate(${windFromDeg})`
                                }
                            />
                        )}
                    </G>
                );
            })}
            {hours
                .filter((hour) =>
                    AXIS_LABEL_TIMES.includes(getLocalTime(hour.hourStartMs, timeZone))
                )
                .map(({ hourStartMs }) => (
                    <Text
                        key={hourStartMs}
                        x={getX(hourStartMs) + hourWidth / 2}
                        y={AXIS_LABEL_Y}
                        {...labelProps}
                    >
                        {formatHour(hourStartMs, timeZone)}
                    </Text>
                ))}
            {nowMs >= day.startMs && nowMs < day.endMs && (
                <>
                    <Line
                        x1={nowX}
                        x2={nowX}
                        y1={PLOT_TOP}
                        y2={BAR_BASELINE}
                        stroke={palette.onControl}
                        strokeDasharray="2 3"
                    />
                    <Text
                        x={Math.min(
                            width - NOW_LABEL_HALF_WIDTH,
                            Math.max(NOW_LABEL_HALF_WIDTH, nowX)
                        )}
                        y={PLOT_TOP - 6}
                        {...labelProps}
                    >
                        Now
                    </Text>
                </>
            )}
            <Rect
                x={getX(selectedHour.hourStartMs)}
                y={PLOT_TOP}
                width={hourWidth}
                height={PLOT_BOTTOM - PLOT_TOP}
                rx={4}
                fill="none"
                stroke={palette.onControl}
                strokeWidth={2}
            />
        </Svg>
    );
}
