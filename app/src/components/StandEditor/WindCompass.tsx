import { COMPASS_STEP_DEG, getCompassBearing, RADIANS_PER_DEGREE } from '@leeside/core/geo';
import { COMPASS_POINTS, type CompassPoint } from '@leeside/core/model';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette, useStyles } from '../../theme';
import { Icon, Touchable, Typography } from '../Common';
import { COMPASS_BUTTON_PCT, createStyles } from './style';

// Lengths are percentages of the compass width, measured from its center.
const BUTTON_RING_RADIUS = (100 - COMPASS_BUTTON_PCT) / 2;
const DIAL_RADIUS = 31;
const HALF_STEP_RAD = (COMPASS_STEP_DEG / 2) * RADIANS_PER_DEGREE;
const SECTOR_X = DIAL_RADIUS * Math.sin(HALF_STEP_RAD);
const SECTOR_Y = -DIAL_RADIUS * Math.cos(HALF_STEP_RAD);

/** The north sector, and an arrow for a north wind. Both are rotated for the other points. */
const SECTOR_PATH =
    `M0 0L${-SECTOR_X} ${SECTOR_Y}` +
    `A${DIAL_RADIUS} ${DIAL_RADIUS} 0 0 1 ${SECTOR_X} ${SECTOR_Y}Z`;
const ARROW_PATH = 'M0 -27.5V-19.5M-2.2 -22L0 -19.5L2.2 -22';

function getButtonPosition(point: CompassPoint): ViewStyle {
    const bearingRad = getCompassBearing(point) * RADIANS_PER_DEGREE;
    return {
        left: `${BUTTON_RING_RADIUS * (1 + Math.sin(bearingRad))}%`,
        top: `${BUTTON_RING_RADIUS * (1 - Math.cos(bearingRad))}%`,
    };
}

interface WindCompassProps {
    value: readonly CompassPoint[];
    /** Receives the selection in clockwise order. */
    onChange: (value: CompassPoint[]) => void;
}

/** Sixteen checkboxes around a dial that draws each selected wind blowing toward the stand. */
export function WindCompass({ value, onChange }: WindCompassProps) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    const isSelected = (point: CompassPoint) => value.includes(point);

    function togglePoint(toggled: CompassPoint) {
        onChange(
            COMPASS_POINTS.filter((point) =>
                point === toggled ? !isSelected(point) : isSelected(point)
            )
        );
    }

    return (
        <View style={styles.compassFrame}>
            <View role="group" aria-label="Good winds" style={styles.compass}>
                <View aria-hidden style={StyleSheet.absoluteFill}>
                    <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
                        {COMPASS_POINTS.map((point) => (
                            <G key={point} transform={`rotate(${getCompassBearing(point)})`}>
                                <Path
                                    d={SECTOR_PATH}
                                    fill={isSelected(point) ? palette.selection : palette.divider}
                                    stroke={palette.card}
                                    strokeWidth={0.6}
                                />
                                {isSelected(point) && (
                                    <Path
                                        d={ARROW_PATH}
                                        fill="none"
                                        stroke={palette.onControl}
                                        strokeWidth={0.9}
                                        strokeLinecap="round"
                                        strokeLinejoin="round"
                                    />
                                )}
                            </G>
                        ))}
                    </Svg>
                </View>
                <View style={styles.compassCenter}>
                    <Icon name="ladder" color="onControl" />
                </View>
                {COMPASS_POINTS.map((point) => (
                    <Touchable
                        key={point}
                        role="checkbox"
                        aria-label={point}
                        aria-checked={isSelected(point)}
                        onPress={() => togglePoint(point)}
                        style={[
                            styles.compassButton,
                            isSelected(point) && styles.selectedCompassButton,
                            getButtonPosition(point),
                        ]}
                    >
                        <Typography
                            variant={point.length === 1 ? 'cardTitle' : 'chip'}
                            color={isSelected(point) ? 'onControl' : 'text'}
                            maxFontSizeMultiplier={1.1}
                        >
                            {point}
                        </Typography>
                    </Touchable>
                ))}
            </View>
        </View>
    );
}
