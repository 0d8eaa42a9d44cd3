import { COMPASS_STEP_DEG, getCompassBearing, RADIANS_PER_DEGREE } from '@leeside/core/geo';
import type { WindCoverage } from '@leeside/core/outlook';
import Svg, { Path, Text } from 'react-native-svg';
import { FONT_FAMILY, usePalette } from '../../theme';

const SIZE = 148;
const CENTER = SIZE / 2;
const INNER_RADIUS = 28;
const OUTER_RADIUS = 56;
const LABEL_RADIUS = 66;
const SECTOR_HALF_ANGLE_DEG = COMPASS_STEP_DEG / 2 - 2;
const LABELED_POINTS = ['N', 'E', 'S', 'W'] as const;
/** Moves a text's baseline down so that the text is centered on a point. */
const BASELINE_OFFSET = 5;

function getPoint(bearingDeg: number, radius: number) {
    const angle = bearingDeg * RADIANS_PER_DEGREE;
    return { x: CENTER + radius * Math.sin(angle), y: CENTER - radius * Math.cos(angle) };
}

function createSectorPath(bearingDeg: number): string {
    const [outerStart, outerEnd, innerEnd, innerStart] = [
        getPoint(bearingDeg - SECTOR_HALF_ANGLE_DEG, OUTER_RADIUS),
        getPoint(bearingDeg + SECTOR_HALF_ANGLE_DEG, OUTER_RADIUS),
        getPoint(bearingDeg + SECTOR_HALF_ANGLE_DEG, INNER_RADIUS),
        getPoint(bearingDeg - SECTOR_HALF_ANGLE_DEG, INNER_RADIUS),
    ].map(({ x, y }) => `${x} ${y}`);
    const outerArc = `A${OUTER_RADIUS} ${OUTER_RADIUS} 0 0 1 ${outerEnd}`;
    return `M${outerStart}${outerArc}L${innerEnd}L${innerStart}Z`;
}

/** A sector for each wind: solid when a stand covers it, and hollow when none does. */
export function WindRose({ coverage }: { coverage: readonly WindCoverage[] }) {
    const palette = usePalette();
    const coveredCount = coverage.filter(({ standCount }) => standCount > 0).length;
    const textProps = { fontFamily: FONT_FAMILY.bold, textAnchor: 'middle' } as const;
    return (
        <Svg width={SIZE} height={SIZE}>
            {coverage.map(({ point, standCount }) => (
                <Path
                    key={point}
                    d={createSectorPath(getCompassBearing(point))}
                    fill={standCount > 0 ? palette.selection : 'none'}
                    stroke={standCount > 0 ? palette.selection : palette.border}
                    strokeLinejoin="round"
                />
            ))}
            {LABELED_POINTS.map((point) => {
                const { x, y } = getPoint(getCompassBearing(point), LABEL_RADIUS);
                return (
                    <Text
                        key={point}
                        {...textProps}
                        x={x}
                        y={y + BASELINE_OFFSET}
                        fontSize={13}
                        fill={palette.caption}
                    >
                        {point}
                    </Text>
                );
            })}
            <Text
                {...textProps}
                x={CENTER}
                y={CENTER + BASELINE_OFFSET}
                fontSize={16}
                fill={palette.text}
            >
                {`${coveredCount}/${coverage.length}`}
            </Text>
        </Svg>
    );
}
