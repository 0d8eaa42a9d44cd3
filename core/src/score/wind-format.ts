import { getNearestCompassPoint } from '../geo';
import { COMPASS_POINTS, type CompassPoint, type UnitSystem, type WeatherHour } from '../model';
import { formatSpeed } from '../units';

/** "NW 8 mph", "Calm", or "Wind unknown". */
export function formatWind(hour: WeatherHour | null | undefined, units: UnitSystem): string {
    if (!hour || hour.windFromDeg === null) return hour?.windMph === 0 ? 'Calm' : 'Wind unknown';
    const direction = getNearestCompassPoint(hour.windFromDeg);
    return hour.windMph === null ? direction : `${direction} ${formatSpeed(hour.windMph, units)}`;
}

/** Lists compass points clockwise, with three or more adjacent ones as a range: "S, W to N". */
export function formatWindList(winds: readonly CompassPoint[]): string {
    const gapIndex = COMPASS_POINTS.findIndex((point) => !winds.includes(point));
    if (gapIndex === -1) return 'Any wind';

    // Starting at a gap keeps a range that crosses north in one piece.
    const ranges: CompassPoint[][] = [];
    for (const point of [...COMPASS_POINTS.slice(gapIndex), ...COMPASS_POINTS.slice(0, gapIndex)]) {
        if (winds.includes(point)) ranges[ranges.length - 1].push(point);
        else ranges.push([]);
    }
    return ranges
        .flatMap((range) => (range.length < 3 ? range : `${range[0]} to ${range.at(-1)}`))
        .join(', ');
}
