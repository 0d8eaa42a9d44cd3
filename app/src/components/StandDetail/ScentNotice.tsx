import type { LatLon, UnitSystem } from '@leeside/core/model';
import type { HourScore } from '@leeside/core/score';
import {
    getHourConditions,
    type ScentPlume,
    type TerrainAnalysis,
    traceScentPlume,
} from '@leeside/core/terrain';
import { useMemo } from 'react';
import { usePreferences } from '../../hooks/usePreferences';
import { Notice } from '../Common';
import { describeContact, describeDrift } from '../MapTab/stand-scent';

interface ScentNoticeProps {
    analysis: TerrainAnalysis;
    stand: LatLon;
    hour: HourScore;
}

function describePlume(plume: ScentPlume, units: UnitSystem): string {
    const contacts = plume.contacts.map((contact) => `${describeContact(contact, units)}.`);
    return `${describeDrift(plume)} ${contacts.join(' ') || 'Reaches no likely bedding or corridor.'}`;
}

/** Says where the local air carries scent from the stand in one hour, and what it reaches. */
export function ScentNotice({ analysis, stand, hour }: ScentNoticeProps) {
    const { units } = usePreferences();
    const plume = useMemo(() => {
        const conditions = getHourConditions(hour.hourStartMs, hour.weatherHour);
        return traceScentPlume(analysis, conditions, stand);
    }, [analysis, stand, hour]);
    if (!plume) return null;

    const tone = plume.contacts.length > 0 || plume.isSwirling ? 'warning' : 'info';
    return <Notice tone={tone} icon="scent" message={describePlume(plume, units)} />;
}
