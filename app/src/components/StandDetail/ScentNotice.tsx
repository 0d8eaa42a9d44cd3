import { getNearestCompassPoint } from '@leeside/core/geo';
import type { LatLon, UnitSystem } from '@leeside/core/model';
import type { HourScore } from '@leeside/core/score';
import {
    getHourConditions,
    type ScentPlume,
    type TerrainAnalysis,
    traceScentPlume,
} from '@leeside/core/terrain';
import { formatDistance } from '@leeside/core/units';
import { useMemo } from 'react';
import { usePreferences } from '../../hooks/usePreferences';
import { Notice } from '../Common';

interface ScentNoticeProps {
    analysis: TerrainAnalysis;
    stand: LatLon;
    hour: HourScore;
}

function describePlume(plume: ScentPlume, units: UnitSystem): string {
    const contacts = plume.contacts
        .map(({ name, distanceM }) => `${name} at ${formatDistance(distanceM, units)}`)
        .join(', ');
    const sentences = [
        `Your scent drifts ${getNearestCompassPoint(plume.towardDeg)} over ${plume.groundName}.`,
        contacts ? `It reaches ${contacts}.` : 'It stays off likely bedding and travel.',
    ];
    if (plume.isSwirling) sentences.push('The air swirls here, so expect it to wander.');
    return sentences.join(' ');
}

/** Says where the local air carries scent from the stand in one hour, and what it reaches. */
export function ScentNotice({ analysis, stand, hour }: ScentNoticeProps) {
    const { units } = usePreferences();
    const plume = useMemo(() => {
        if (!hour.weatherHour) return null;
        return traceScentPlume(
            analysis,
            getHourConditions(hour.hourStartMs, hour.weatherHour),
            stand
        );
    }, [analysis, stand, hour]);
    if (!plume) return null;

    const tone = plume.contacts.length > 0 || plume.isSwirling ? 'warning' : 'info';
    return <Notice tone={tone} icon="scent" message={describePlume(plume, units)} />;
}
