import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { View } from 'react-native';
import { usePalette, useStyles } from '../../../theme';
import { useHorizontalScrub } from '../../ChartSlider';
import { SquareButton, Typography } from '../../Common';
import { createStyles, SLIDER_THUMB_SIZE } from '../style';
import type { MapHour } from '../useMapHour';
import { SliderDays } from './SliderDays';

export function HourSlider({ hour, timeZone }: { hour: MapHour; timeZone: string }) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    const { hourStarts, selectedIndex, label, selectHour } = hour;
    const lastIndex = hourStarts.length - 1;

    // Android's SeekBar is about 18 points high whatever its style, so the view around it scrubs too.
    const trackWidthRef = useRef(1);
    const scrubProps = useHorizontalScrub((x) => {
        const fraction = Math.min(1, Math.max(0, x / trackWidthRef.current));
        selectHour(Math.round(fraction * lastIndex));
    });

    return (
        <View style={styles.row}>
            <SquareButton
                icon="chevron-left"
                label="Previous hour"
                disabled={selectedIndex === 0}
                onPress={() => selectHour(selectedIndex - 1)}
            />
            <View style={styles.fill}>
                <Typography
                    variant="cardTitle"
                    align="center"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    aria-live="polite"
                >
                    {label}
                </Typography>
                <View
                    {...scrubProps}
                    testID="hour-track"
                    onLayout={({ nativeEvent }) =>
                        (trackWidthRef.current = nativeEvent.layout.width)
                    }
                    style={styles.slider}
                >
                    <Slider
                        aria-label="Forecast hour"
                        aria-valuemin={0}
                        aria-valuemax={lastIndex}
                        aria-valuenow={selectedIndex}
                        aria-valuetext={label}
                        // The native slider is a host component, which ignores `aria-*` props.
                        accessibilityLabel="Forecast hour"
                        accessibilityValue={{ text: label }}
                        tapToSeek
                        step={1}
                        maximumValue={lastIndex}
                        value={selectedIndex}
                        onValueChange={(value) => selectHour(Math.round(value))}
                        minimumTrackTintColor={palette.selection}
                        maximumTrackTintColor={palette.border}
                        thumbTintColor={palette.selection}
                        thumbSize={SLIDER_THUMB_SIZE}
                        style={styles.fill}
                    />
                </View>
                <SliderDays hourStarts={hourStarts} timeZone={timeZone} />
            </View>
            <SquareButton
                icon="chevron-right"
                label="Next hour"
                disabled={selectedIndex === lastIndex}
                onPress={() => selectHour(selectedIndex + 1)}
            />
        </View>
    );
}
