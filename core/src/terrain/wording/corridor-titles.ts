import { getBounds, getDistanceM } from '../../geo';
import type { Position } from '../../model';
import type { Corridor } from '../types';

/** The map puts the corridor's number here. */
export function getCorridorMidpoint({ path }: Corridor): Position {
    return path[Math.floor(path.length / 2)];
}

/** Returns `count` different qualifiers, from `firstSide` to `lastSide`, for a `count` of 2 to 5. */
function listQualifiers(count: number, firstSide: string, lastSide: string): string[] {
    const qualifiers = count % 2 === 0 ? [firstSide, lastSide] : [firstSide, 'Middle', lastSide];
    if (count === qualifiers.length) return qualifiers;
    return [`Far ${firstSide.toLowerCase()}`, ...qualifiers, `Far ${lastSide.toLowerCase()}`];
}

/** Says where `corridor` lies in `group`, along the axis on which the group is spread wider. */
function getQualifier(corridor: Corridor, group: Corridor[]): string {
    const { west, south, east, north } = getBounds(group.map(getCorridorMidpoint));
    const corner = { lat: south, lon: west };
    const widthM = getDistanceM(corner, { ...corner, lon: east });
    const heightM = getDistanceM(corner, { ...corner, lat: north });
    const [axisIndex, firstSide, lastSide] =
        widthM > heightM ? ([0, 'West', 'East'] as const) : ([1, 'South', 'North'] as const);
    const getCoordinate = (member: Corridor) => getCorridorMidpoint(member)[axisIndex];
    const sortedGroup = [...group].sort(
        (first, second) => getCoordinate(first) - getCoordinate(second)
    );
    return listQualifiers(group.length, firstSide, lastSide)[sortedGroup.indexOf(corridor)];
}

/** Turns two of "Saddle to Beans" into "North saddle to Beans" and "South saddle to Beans". */
export function distinguishTitles(corridors: Corridor[]): Corridor[] {
    return corridors.map((corridor) => {
        const { title } = corridor;
        const group = corridors.filter((other) => other.title === title);
        if (group.length === 1) return corridor;
        const uncapitalizedTitle = title[0].toLowerCase() + title.slice(1);
        return { ...corridor, title: `${getQualifier(corridor, group)} ${uncapitalizedTitle}` };
    });
}
