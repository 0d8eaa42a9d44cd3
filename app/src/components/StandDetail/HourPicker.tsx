import { formatWind } from '@leeside/core/score';
import { formatHour } from '@leeside/core/time';
import { useState } from 'react';
import { View } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { useStyles } from '../../theme';
import { SquareButton, Typography } from '../Common';
import { WIND_MATCH_LABELS } from '../Stands/labels';
import { HourStrip, type HourStripProps } from './HourStrip';
import { HourStripLegend } from './HourStripLegend';
import { createStyles } from './style';
import { useHorizontalScrub } from './useHorizontalScrub';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface HourPickerProps extends Omit<HourStripProps, 'width'> {
    onSelect: (hourStartMs: number) => void;
}

/** The hour strip as a slider. A bar is narrower than a gloved thumb, so buttons also step it. */
export function HourPicker({ onSelect, ...stripProps }: HourPickerProps) {
    const { hours, selectedHour, timeZone } = stripProps;
    const styles = useStyles(createStyles);
    const { units } = usePreferences();
    const [width, setWidth] = useState(0);
    const selectedIndex = hours.indexOf(selectedHour);
    const lastIndex = hours.length - 1;
    const summary = `${formatHour(selectedHour.hourStartMs, timeZone)} scores ${selectedHour.score}`;

    function selectIndex(index: number) {
        const clampedIndex = Math.min(lastIndex, Math.max(0, index));
        if (clampedIndex !== selectedIndex) onSelect(hours[clampedIndex].hourStartMs);
    }

    const scrubProps = useHorizontalScrub((x) => {
        if (width > 0) selectIndex(Math.floor((x / width) * hours.length));
    });

    return (
        <>
            <View
                {...scrubProps}
                accessible
                // Unlike role="slider", this enables the swipe gestures of VoiceOver.
                accessibilityRole="adjustable"
                aria-label="Hour"
                aria-valuemin={0}
                aria-valuemax={lastIndex}
                aria-valuenow={selectedIndex}
                aria-valuetext={`${summary}. ${WIND_MATCH_LABELS[selectedHour.windMatch]}`}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={({ nativeEvent: { actionName } }) =>
                    selectIndex(selectedIndex + (actionName === 'increment' ? 1 : -1))
                }
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                style={styles.hourStrip}
            >
                {width > 0 && <HourStrip {...stripProps} width={width} />}
            </View>
            <HourStripLegend />
            <View style={styles.hourStepper}>
                <SquareButton
                    variant="selected"
                    icon="chevron-left"
                    label="Previous hour"
                    disabled={selectedIndex === 0}
                    onPress={() => selectIndex(selectedIndex - 1)}
                    style={styles.hourStepButton}
                />
                <View accessible style={styles.fill}>
                    <Typography variant="cardTitle" color="onControl" align="center">
                        {summary}
                    </Typography>
                    <Typography variant="caption" color="onControl" align="center">
                        {formatWind(selectedHour.weatherHour, units)}
                    </Typography>
                </View>
                <SquareButton
                    variant="selected"
                    icon="chevron-right"
                    label="Next hour"
                    disabled={selectedIndex === lastIndex}
                    onPress={() => selectIndex(selectedIndex + 1)}
                    style={styles.hourStepButton}
                />
            </View>
        </>
    );
}
