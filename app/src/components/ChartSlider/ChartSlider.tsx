import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { CompactText, SquareButton, Typography } from '../Common';
import { createStyles } from './style';
import { useHorizontalScrub } from './useHorizontalScrub';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartSliderProps {
    /** What one bar is, such as "Hour". */
    label: string;
    barCount: number;
    selectedIndex: number;
    /** Displayed between the step buttons, above `caption`. */
    summary: string;
    caption: string;
    /** Read by screen readers as the slider's value. */
    valueText: string;
    chartHeight: number;
    /** Draws `barCount` bars of equal width. */
    renderChart: (width: number) => ReactNode;
    legend: ReactNode;
    onSelect: (index: number) => void;
}

/** A bar chart as a slider. A bar is narrower than a gloved thumb, so buttons also step it. */
export function ChartSlider(props: ChartSliderProps) {
    const { label, barCount, selectedIndex, renderChart, onSelect } = props;
    const styles = useStyles(createStyles);
    const [width, setWidth] = useState(0);
    const lastIndex = barCount - 1;

    function selectIndex(index: number) {
        const clampedIndex = Math.min(lastIndex, Math.max(0, index));
        if (clampedIndex !== selectedIndex) onSelect(clampedIndex);
    }

    const scrubProps = useHorizontalScrub((x) => {
        if (width > 0) selectIndex(Math.floor((x / width) * barCount));
    });

    return (
        <>
            <View
                {...scrubProps}
                accessible
                // Unlike role="slider", this enables the swipe gestures of VoiceOver.
                accessibilityRole="adjustable"
                aria-label={label}
                aria-valuemin={0}
                aria-valuemax={lastIndex}
                aria-valuenow={selectedIndex}
                aria-valuetext={props.valueText}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={({ nativeEvent: { actionName } }) =>
                    selectIndex(selectedIndex + (actionName === 'increment' ? 1 : -1))
                }
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                style={[styles.chart, { height: props.chartHeight }]}
            >
                {width > 0 && renderChart(width)}
            </View>
            {props.legend}
            <View style={styles.stepper}>
                <SquareButton
                    variant="selected"
                    icon="chevron-left"
                    label={`Previous ${label.toLowerCase()}`}
                    disabled={selectedIndex === 0}
                    onPress={() => selectIndex(selectedIndex - 1)}
                    style={styles.stepButton}
                />
                <CompactText>
                    <View accessible style={styles.summary}>
                        <Typography variant="cardTitle" color="onControl" align="center">
                            {props.summary}
                        </Typography>
                        <Typography variant="caption" color="onControl" align="center">
                            {props.caption}
                        </Typography>
                    </View>
                </CompactText>
                <SquareButton
                    variant="selected"
                    icon="chevron-right"
                    label={`Next ${label.toLowerCase()}`}
                    disabled={selectedIndex === lastIndex}
                    onPress={() => selectIndex(selectedIndex + 1)}
                    style={styles.stepButton}
                />
            </View>
        </>
    );
}
