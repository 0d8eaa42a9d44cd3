import type { Property } from '@leeside/core/model';
import { formatClockTime, formatDate, getLocalDate } from '@leeside/core/time';
import { useForecast } from '../../../hooks/useForecast';
import { useScouting } from '../../../hooks/useScouting';
import { Notice, Typography } from '../../Common';

/** When the layers were made, from which data, and what the run had to do without. */
export function DataSources({ property: { id, timeZone } }: { property: Property }) {
    const { doneRun } = useScouting(id);
    const forecast = useForecast(id);
    if (!doneRun) return null;

    const startedAtMs = Date.parse(doneRun.startedAt);
    const date = formatDate(getLocalDate(startedAtMs, timeZone));
    const time = formatClockTime(startedAtMs, timeZone);
    const sources = new Set(forecast ? [...doneRun.sources, forecast.source] : doneRun.sources);
    return (
        <>
            {doneRun.notices.map((notice) => (
                <Notice key={notice} message={notice} />
            ))}
            <Typography variant="caption">
                {`Scouted ${date} at ${time}. Data: ${[...sources].join(', ')}.`}
            </Typography>
        </>
    );
}
