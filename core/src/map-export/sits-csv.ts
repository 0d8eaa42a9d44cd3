import { unparse } from 'papaparse';
import { getNearestCompassPoint } from '../geo';
import type { HuntLog, Membership, Property, Stand } from '../model';
import { getLocalDate, getLocalTime, HOUR_MS } from '../time';
import type { ExportedFile } from './map-formats';

export interface PropertySits {
    property: Pick<Property, 'name' | 'timeZone'>;
    /** Includes archived stands, which keep their sits. */
    stands: readonly Pick<Stand, 'id' | 'name'>[];
    members: readonly Pick<Membership, 'userId' | 'displayName'>[];
    hunts: readonly HuntLog[];
}

const COLUMN_NAMES = [
    'Date',
    'Start',
    'End',
    'Time zone',
    'Hours',
    'Stand',
    'Hunter',
    'Deer seen',
    'Predicted score',
    'Wind from',
    'Wind (mph)',
    'Temperature (F)',
    'Notes',
] as const;

type Row = Record<(typeof COLUMN_NAMES)[number], string | number | null | undefined>;

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern misses a formula that follows spaces or spans lines. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

function createRow(hunt: HuntLog, { property, stands, members }: PropertySits): Row {
    const { timeZone } = property;
    const startMs = Date.parse(hunt.start);
    const endMs = Date.parse(hunt.end);
    const windFromDeg = hunt.forecast?.windFromDeg ?? null;
    return {
        Date: getLocalDate(startMs, timeZone),
        Start: getLocalTime(startMs, timeZone),
        End: getLocalTime(endMs, timeZone),
        'Time zone': timeZone,
        Hours: roundReading((endMs - startMs) / HOUR_MS, 2),
        Stand: stands.find(({ id }) => id === hunt.standId)?.name,
        Hunter:
            members.find(({ userId }) => userId === hunt.userId)?.displayName ?? 'Former member',
        'Deer seen': hunt.deerSeen,
        'Predicted score': hunt.predictedScore,
        'Wind from': windFromDeg === null ? null : getNearestCompassPoint(windFromDeg),
        'Wind (mph)': roundReading(hunt.forecast?.windMph, 0),
        'Temperature (F)': roundReading(hunt.forecast?.temperatureF, 0),
        Notes: hunt.notes,
    };
}

function roundReading(value: number | null | undefined, fractionDigits: number): number | null {
    return typeof value === 'number' ? Number(value.toFixed(fractionDigits)) : null;
}

/** Lists the sits oldest first. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function exportSits(sits: PropertySits): ExportedFile {
    const rows = [...sits.hunts]
        .sort((first, second) => Date.parse(first.start) - Date.parse(second.start))
        .map((hunt) => createRow(hunt, sits));
    const csv = unparse(
        { fields: [...COLUMN_NAMES], data: rows },
        { escapeFormulae: FORMULA_PATTERN }
    );
    return {
        fileName: `${sits.property.name} sits.csv`,
        mimeType: 'text/csv',
        text: BYTE_ORDER_MARK + csv,
    };
}
