import type { Stand, UnitSystem, WeatherHour } from '@leeside/core/model';
import { explainHour, formatWind, type HourScore, type StandScorer } from '@leeside/core/score';
import { formatHour } from '@leeside/core/time';
import { formatNumber, formatTemperature } from '@leeside/core/units';
import { useMemo } from 'react';
import { usePreferences } from '../../hooks/usePreferences';
import { Card, type Figure, FigureRow, Meter } from '../Common';
import { BreakdownFootnotes } from './BreakdownFootnotes';
import { BreakdownRow } from './BreakdownRow';
import { ScentNotice } from './ScentNotice';

interface HourBreakdownProps {
    scorer: StandScorer;
    stand: Stand;
    hour: HourScore;
}

function listWeatherFigures(weather: WeatherHour, units: UnitSystem): Figure[] {
    const { temperatureF, precipitationPct } = weather;
    return [
        { icon: 'weather-windy', label: 'Wind', value: formatWind(weather, units) },
        {
            icon: 'thermometer',
            label: 'Temperature',
            value: temperatureF === null ? '–' : formatTemperature(temperatureF, units),
        },
        {
            icon: 'weather-rainy',
            label: 'Rain or snow',
            value: precipitationPct === null ? '–' : `${formatNumber(precipitationPct)}%`,
        },
    ];
}

export function HourBreakdown({ scorer, stand, hour }: HourBreakdownProps) {
    const { units } = usePreferences();
    const { analysis, property } = scorer.inputs;
    const { factors, light } = useMemo(
        () => explainHour(scorer, stand, hour, units),
        [scorer, stand, hour, units]
    );

    return (
        <Card title={`Why ${formatHour(hour.hourStartMs, property.timeZone)} scores ${hour.score}`}>
            {hour.weatherHour && (
                <FigureRow figures={listWeatherFigures(hour.weatherHour, units)} />
            )}
            {analysis && <ScentNotice analysis={analysis} stand={stand} hour={hour} />}
            {factors.map(({ id, label, value, weightPct, points, sentence }) => (
                <BreakdownRow
                    key={id}
                    label={label}
                    calculation={`${value} × ${weightPct}%`}
                    points={points}
                    sentence={sentence}
                >
                    <Meter label={label} value={value} />
                </BreakdownRow>
            ))}
            <BreakdownRow label="Light" points={-light.penalty} sentence={light.sentence} />
            <BreakdownFootnotes propertyId={stand.propertyId} />
        </Card>
    );
}
