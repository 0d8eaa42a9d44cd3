import { formatWind } from '@leeside/core/score';
import { formatHour } from '@leeside/core/time';
import { usePreferences } from '../../hooks/usePreferences';
import { ChartSlider } from '../ChartSlider';
import { WIND_MATCH_LABELS } from '../Stands/labels';
import { HourStrip, type HourStripProps } from './HourStrip';
import { HourStripLegend } from './HourStripLegend';
import { HOUR_STRIP_HEIGHT } from './style';

interface HourPickerProps extends Omit<HourStripProps, 'width'> {
    onSelect: (hourStartMs: number) => void;
}

export function HourPicker({ onSelect, ...stripProps }: HourPickerProps) {
    const { hours, selectedHour, timeZone } = stripProps;
    const { units } = usePreferences();
    const summary = `${formatHour(selectedHour.hourStartMs, timeZone)} scores ${selectedHour.score}`;
    return (
        <ChartSlider
            label="Hour"
            barCount={hours.length}
            selectedIndex={hours.indexOf(selectedHour)}
            summary={summary}
            caption={formatWind(selectedHour.weatherHour, units)}
            valueText={`${summary}. ${WIND_MATCH_LABELS[selectedHour.windMatch]}`}
            chartHeight={HOUR_STRIP_HEIGHT}
            renderChart={(width) => <HourStrip {...stripProps} width={width} />}
            legend={<HourStripLegend />}
            onSelect={(index) => onSelect(hours[index].hourStartMs)}
        />
    );
}
