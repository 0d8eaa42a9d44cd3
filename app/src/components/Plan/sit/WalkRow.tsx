import type { UnitSystem } from '@leeside/core/model';
import { getClaimInterval, type ScoredSit } from '@leeside/core/plan';
import { formatWalkDuration, type WalkResult } from '@leeside/core/route';
import { formatClockTime } from '@leeside/core/time';
import { formatCount, formatDistance } from '@leeside/core/units';
import { usePreferences } from '../../../hooks/usePreferences';
import { MenuRow } from '../../Common';
import { useWalk } from '../../WalkIn/useWalk';

interface WalkRowProps {
    sit: ScoredSit;
    nowMs: number;
    onPress: () => void;
}

function getTitle(walk: WalkResult | undefined, timeZone: string, nowMs: number): string {
    if (walk?.status !== 'found') return 'Walk-in route';
    const { departureMs } = walk.wayIn;
    return departureMs < nowMs
        ? 'Walk in now'
        : `Leave truck by ${formatClockTime(departureMs, timeZone)}`;
}

function getSubtitle(walk: WalkResult | undefined, units: UnitSystem): string {
    if (!walk) return 'Keep your scent off the deer';
    if (walk.status === 'noParking') return 'Draw parking to get one';
    if (walk.status !== 'found') return 'No route found. See why';
    const { distanceM, durationMs, riskyStretches } = walk.wayIn;
    const summary = `${formatDistance(distanceM, units)} · ${formatWalkDuration(durationMs)} walk`;
    return riskyStretches.length > 0
        ? `${summary} · ${formatCount(riskyStretches.length, 'risk')}`
        : summary;
}

/** Always has two lines, so that the claim button does not move when the route arrives. */
export function WalkRow({ sit, nowMs, onPress }: WalkRowProps) {
    const { units } = usePreferences();
    const walk = useWalk(sit.stand, getClaimInterval(sit));
    return (
        <MenuRow
            icon="walk"
            title={getTitle(walk, sit.timeZone, nowMs)}
            subtitle={getSubtitle(walk, units)}
            onPress={onPress}
        />
    );
}
