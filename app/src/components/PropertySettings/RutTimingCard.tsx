import {
    findRutCalendar,
    findRutSeason,
    formatRutPeak,
    hasRutRegions,
    resolveRutTiming,
    resolveSeasonDate,
    toMonthDay,
} from '@leeside/core/rut';
import { addDays, countDaysBetween, getLocalDate } from '@leeside/core/time';
import { useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useNow } from '../../hooks/useNow';
import { Card, ChipGroup, MenuRow, Typography } from '../Common';
import {
    describeCalendarPeak,
    getRegionLabel,
    RutRegionModal,
} from '../PropertyEditor/RutRegionModal';
import { DateTimeField } from '../Sit/DateTimeField';
import type { SettingsFormValues } from './settings-form-values';

const DATE_ORIGIN_OPTIONS = [
    { value: false, label: 'Calendar' },
    { value: true, label: 'My own date' },
];

/** A peak date must exist in every year. */
const LEAP_DAY = '02-29';
const DAY_BEFORE_LEAP_DAY = '02-28';

interface RutTimingCardProps {
    control: Control<SettingsFormValues>;
    timeZone: string;
}

function RutRegionField({ control }: Pick<RutTimingCardProps, 'control'>) {
    const state = useWatch({ control, name: 'state' });
    const { field } = useController({ control, name: 'rutRegion' });
    const [isOpen, setIsOpen] = useState(false);
    const calendar = findRutCalendar(state, field.value) ?? findRutCalendar(state, null);
    if (!calendar) {
        return <MenuRow title="National median" subtitle="This state has no whitetail calendar" />;
    }
    if (!hasRutRegions(state)) {
        return <MenuRow title="Statewide" subtitle={describeCalendarPeak(calendar)} />;
    }

    function selectRegion(region: string | null) {
        setIsOpen(false);
        field.onChange(region);
    }

    return (
        <>
            <MenuRow
                title={`Region: ${getRegionLabel(calendar)}`}
                subtitle={describeCalendarPeak(calendar)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <RutRegionModal
                    state={state}
                    value={calendar.region}
                    onSelect={selectRegion}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

export function RutTimingCard({ control, timeZone }: RutTimingCardProps) {
    const [state, rutRegion] = useWatch({ control, name: ['state', 'rutRegion'] });
    const { field } = useController({ control, name: 'rutPeakDate' });
    const calendarTiming = resolveRutTiming({ state, rutRegion, rutPeakDate: null });
    const season = findRutSeason(calendarTiming, getLocalDate(useNow(), timeZone));

    function setPeakDate(date: string) {
        const monthDay = toMonthDay(date);
        field.onChange(monthDay === LEAP_DAY ? DAY_BEFORE_LEAP_DAY : monthDay);
    }

    function setHasOwnDate(hasOwnDate: boolean) {
        const { start, end } = season.phases.peak;
        if (!hasOwnDate) field.onChange(null);
        else if (field.value === null) {
            setPeakDate(addDays(start, Math.floor(countDaysBetween(start, end) / 2)));
        }
    }

    return (
        <Card title="Rut timing">
            <ChipGroup
                hideLabel
                label="Rut timing"
                options={DATE_ORIGIN_OPTIONS}
                value={field.value !== null}
                onChange={setHasOwnDate}
            />
            {field.value === null ? (
                <RutRegionField control={control} />
            ) : (
                <>
                    <DateTimeField
                        label="Peak breeding date"
                        mode="date"
                        value={resolveSeasonDate(field.value, season.year)}
                        timeZone={timeZone}
                        onChange={setPeakDate}
                    />
                    <Typography variant="caption">
                        Peak rut each year:{' '}
                        {formatRutPeak(
                            resolveRutTiming({ state, rutRegion, rutPeakDate: field.value })
                        )}
                        .
                    </Typography>
                </>
            )}
        </Card>
    );
}
