import type { UnitSystem } from '../model';
import { isWindKnown } from '../terrain';
import { HOUR_MS, MINUTE_MS } from '../time';
import { formatDistance } from '../units';
import { MAX_PARKING_GAP_M } from './endpoints';
import type { RiskyStretch, WalkFailure, WalkLeg } from './types';

/** "18 min", or "1 h 5 min" from an hour up. */
export function formatWalkDuration(durationMs: number): string {
    const hourCount = Math.floor(durationMs / HOUR_MS);
    const minutes = `${Math.round((durationMs % HOUR_MS) / MINUTE_MS)} min`;
    return hourCount === 0 ? minutes : `${hourCount} h ${minutes}`;
}

/** "Scent drifts into Bean Plot for 120 yd." */
export function describeStretch(stretch: RiskyStretch, units: UnitSystem): string {
    const action = stretch.kind === 'scent' ? 'Scent drifts into' : 'You cross';
    return `${action} ${stretch.groundName} for ${formatDistance(stretch.lengthM, units)}.`;
}

/** Says where deer are during the leg, and whether the walker's scent stays off them. */
export function describeDeerGround(leg: WalkLeg): string {
    const { deerGround, inferredGrounds, conditions, riskyStretches } = leg;
    const deer = deerGround === 'food' ? 'Deer are likely feeding.' : 'Deer are likely bedded.';
    if (!isWindKnown(conditions)) return `${deer} There is no wind forecast, so check it yourself.`;
    if (riskyStretches.some(({ kind }) => kind !== 'steep')) return deer;
    const scent = inferredGrounds.includes(deerGround) ? 'most of your scent' : 'your scent';
    return `${deer} This way keeps ${scent} off the ${deerGround}.`;
}

export function describeWalkFailure(status: WalkFailure['status'], units: UnitSystem): string {
    switch (status) {
        case 'noParking':
            return 'Draw where you leave the truck, and get a way in that keeps your scent off the deer.';
        case 'parkingTooFar':
            return `Draw parking on the property, or within ${formatDistance(MAX_PARKING_GAP_M, units)} of its boundary with no water between.`;
        case 'standOutsideBoundary':
            return 'This stand is outside the boundary. Move the stand or redraw the boundary.';
        case 'standUnscouted':
            return 'This stand is on ground added since the last scouting run. Run scouting again.';
        case 'blocked':
            return 'Water, a cliff or the boundary cuts this stand off from your parking. Draw a trail where you cross, or parking on its side.';
    }
}
