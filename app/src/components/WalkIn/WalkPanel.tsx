import type { Property } from '@leeside/core/model';
import {
    describeDeerGround,
    describeStretch,
    formatWalkDuration,
    STAND_SETUP_MS,
    type Walk,
} from '@leeside/core/route';
import { getWeatherNotice } from '@leeside/core/score';
import { formatClockTime } from '@leeside/core/time';
import { formatDistance, formatElevation } from '@leeside/core/units';
import { View } from 'react-native';
import { useForecast } from '../../hooks/useForecast';
import { useNow } from '../../hooks/useNow';
import { usePreferences } from '../../hooks/usePreferences';
import { useStyles } from '../../theme';
import { ChipGroup, type ChipOption, FigureRow, Typography } from '../Common';
import { FeatureBadge } from '../Features';
import { StatusLine } from '../MapTab/controls/StatusLine';
import { ReasonRow } from './ReasonRow';
import { RiskBadge } from './RiskBadge';
import { BADGE_SIZE, createStyles } from './style';

export type LegName = 'wayIn' | 'wayOut';

const LEG_OPTIONS: ChipOption<LegName>[] = [
    { value: 'wayIn', label: 'Way in', icon: 'ladder' },
    { value: 'wayOut', label: 'Way out', icon: 'car-pickup' },
];

interface WalkPanelProps {
    property: Property;
    walk: Walk;
    legName: LegName;
    onChangeLeg: (legName: LegName) => void;
}

function describeSchedule(walk: Walk, legName: LegName, nowMs: number, timeZone: string) {
    const { departureMs, durationMs } = walk[legName];
    const departure = formatClockTime(departureMs, timeZone);
    const isLate = nowMs > departureMs;
    const arrivalMs = Math.max(nowMs, departureMs) + durationMs;
    if (legName === 'wayOut') {
        return {
            title: isLate ? 'Walk out now' : `Walk out at ${departure}`,
            subtitle: `Back at ${walk.parking.name} by ${formatClockTime(arrivalMs, timeZone)}`,
        };
    }
    const settled = formatClockTime(arrivalMs + STAND_SETUP_MS, timeZone);
    return {
        title: isLate ? 'Leave the truck now' : `Leave truck by ${departure}`,
        subtitle: `Park at ${walk.parking.name} · Settled by ${settled}`,
    };
}

export function WalkPanel({ property, walk, legName, onChangeLeg }: WalkPanelProps) {
    const styles = useStyles(createStyles);
    const { units } = usePreferences();
    const forecast = useForecast(property.id);
    const nowMs = useNow();
    const leg = walk[legName];
    const { title, subtitle } = describeSchedule(walk, legName, nowMs, property.timeZone);
    const weatherNotice = forecast && getWeatherNotice(forecast, nowMs, property.timeZone);
    const figures = [
        { label: 'Distance', value: formatDistance(leg.distanceM, units) },
        { label: 'Quiet pace', value: formatWalkDuration(leg.durationMs) },
        { label: 'Climb', value: formatElevation(leg.climbM, units) },
    ];

    return (
        <>
            <ChipGroup
                label="Direction"
                hideLabel
                options={LEG_OPTIONS}
                value={legName}
                onChange={onChangeLeg}
            />
            <View>
                <Typography variant="modalTitle">{title}</Typography>
                <Typography variant="chip" color="caption">
                    {subtitle}
                </Typography>
            </View>
            <FigureRow figures={figures} />
            <View style={styles.reasons}>
                <ReasonRow
                    mark={<FeatureBadge kind={leg.deerGround} size={BADGE_SIZE} />}
                    text={describeDeerGround(leg)}
                />
                {leg.riskyStretches.map((stretch, index) => (
                    <ReasonRow
                        key={`${stretch.kind} ${stretch.groundName}`}
                        mark={<RiskBadge stretchIndex={index} />}
                        text={describeStretch(stretch, units)}
                        color="warning"
                    />
                ))}
                {weatherNotice ? (
                    <StatusLine icon="weather-cloudy-clock" message={weatherNotice} />
                ) : null}
            </View>
        </>
    );
}
