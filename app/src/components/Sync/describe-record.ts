import { computeGrossScore } from '@leeside/core/antler';
import { getAcres, getPathLengthM, getVertices } from '@leeside/core/geo';
import type { LineString, Polygon, Timestamp, UnitSystem } from '@leeside/core/model';
import { formatDate, formatTimeRange, getLocalDate } from '@leeside/core/time';
import { formatArea, formatCount, formatDistance, formatNumber } from '@leeside/core/units';
import { formatEighths } from '@leeside/core/vault';
import type { CollectionName, ServerRecord } from '../../services/sync/collections';
import type { IconName } from '../Common';

export const EMPTY_DETAIL_TEXT = 'None';

export interface RecordDetail {
    label: string;
    text: string;
    shape?: Polygon | LineString;
}

export interface RecordDescription {
    icon: IconName;
    /** What a hunter calls this kind of record, in lower case. */
    noun: string;
    name: string;
    /** The same labels, in the same order, for every record of a collection. */
    details: RecordDetail[];
}

export interface DisplayContext {
    timeZone: string;
    units: UnitSystem;
}

function capitalize(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

function describeShape(
    label: string,
    shape: Polygon | LineString,
    units: UnitSystem
): RecordDetail {
    const size =
        shape.type === 'Polygon'
            ? formatArea(getAcres(shape), units)
            : formatDistance(getPathLengthM(shape.coordinates), units);
    const vertexNoun = shape.type === 'Polygon' ? 'corner' : 'point';
    return { label, text: `${size}, ${formatCount(getVertices(shape).length, vertexNoun)}`, shape };
}

function formatPeriod({ start, end }: { start: Timestamp; end: Timestamp }, timeZone: string) {
    const interval = { startMs: Date.parse(start), endMs: Date.parse(end) };
    const date = formatDate(getLocalDate(interval.startMs, timeZone));
    return `${date}, ${formatTimeRange(interval, timeZone)}`;
}

const DESCRIBERS: {
    [Name in CollectionName]: (
        record: ServerRecord<Name>,
        context: DisplayContext
    ) => RecordDescription;
} = {
    properties: (property, { units }) => ({
        icon: 'map-outline',
        noun: 'property',
        name: property.name,
        details: [
            { label: 'Name', text: property.name },
            { label: 'State', text: property.state },
            describeShape('Boundary', property.boundary, units),
            { label: 'Rut region', text: property.rutRegion ?? 'Whole state' },
            {
                label: 'Rut peak',
                text: property.rutPeakDate?.replace('-', '/') ?? 'State calendar',
            },
            { label: 'Light before sunrise', text: `${property.minutesBeforeSunrise} min` },
            { label: 'Light after sunset', text: `${property.minutesAfterSunset} min` },
        ],
    }),
    stands: (stand) => ({
        icon: 'map-marker-outline',
        noun: 'stand',
        name: stand.name,
        details: [
            { label: 'Name', text: stand.name },
            { label: 'Type', text: capitalize(stand.type) },
            { label: 'Good winds', text: stand.goodWinds.join(', ') },
            { label: 'Location', text: `${stand.lat.toFixed(5)}, ${stand.lon.toFixed(5)}` },
        ],
    }),
    hunts: (hunt, { timeZone }) => ({
        icon: 'binoculars',
        noun: 'sit',
        name: formatPeriod(hunt, timeZone),
        details: [
            { label: 'Time', text: formatPeriod(hunt, timeZone) },
            { label: 'Deer seen', text: formatNumber(hunt.deerSeen) },
            { label: 'Notes', text: hunt.notes || EMPTY_DETAIL_TEXT },
        ],
    }),
    features: (feature, { units }) => ({
        icon: feature.kind === 'trail' ? 'vector-polyline' : 'vector-polygon',
        noun: feature.kind === 'trail' ? 'trail' : 'zone',
        name: feature.name,
        details: [
            { label: 'Name', text: feature.name },
            { label: 'Kind', text: capitalize(feature.kind) },
            describeShape('Shape', feature.geometry, units),
        ],
    }),
    claims: (claim, { timeZone }) => ({
        icon: 'flag-outline',
        noun: 'claim',
        name: formatPeriod(claim, timeZone),
        details: [{ label: 'Time', text: formatPeriod(claim, timeZone) }],
    }),
    runs: () => ({ icon: 'radar', noun: 'run', name: 'Scouting run', details: [] }),
    bucks: (buck) => ({
        icon: 'trophy-outline',
        noun: 'buck',
        name: buck.name,
        details: [
            { label: 'Name', text: buck.name },
            { label: 'Source', text: capitalize(buck.source) },
        ],
    }),
    buckYears: ({ year, estScore, measurements }) => ({
        icon: 'calendar-outline',
        noun: 'year',
        name: String(year),
        details: [
            { label: 'Year', text: String(year) },
            {
                label: 'Estimate',
                text: estScore === null ? EMPTY_DETAIL_TEXT : formatNumber(estScore),
            },
            {
                label: 'Tape sheet',
                text: measurements
                    ? `${formatEighths(computeGrossScore(measurements))}″ gross`
                    : EMPTY_DETAIL_TEXT,
            },
        ],
    }),
    photos: () => ({ icon: 'image-outline', noun: 'photo', name: 'Buck photo', details: [] }),
};

export function describeRecord<Name extends CollectionName>(
    collection: Name,
    record: ServerRecord<Name>,
    context: DisplayContext
): RecordDescription {
    return DESCRIBERS[collection](record, context);
}
