import path from 'node:path';
import { parseArgs } from 'node:util';
import type { HourConditions } from '@leeside/core/terrain';

const USAGE =
    'Usage: npm run -s scout -- --site DIR --boundary FILE --time ISO --wind-from DEG --wind-mph N --out DIR';
const OPTION_NAMES = ['site', 'boundary', 'time', 'wind-from', 'wind-mph', 'out'] as const;
const MAX_WIND_MPH = 200;
const ZONED_TIME_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:?\d\d)$/;

type OptionName = (typeof OPTION_NAMES)[number];

export interface ScoutOptions {
    siteDirectory: string;
    boundaryPath: string;
    outputDirectory: string;
    conditions: HourConditions;
}

/** Relative paths in `args` are resolved against `baseDirectory`. */
export function parseScoutOptions(args: string[], baseDirectory: string): ScoutOptions {
    const { values } = parseArgs({
        args,
        options: Object.fromEntries(
            OPTION_NAMES.map((name) => [name, { type: 'string' as const }])
        ),
    });

    function readText(name: OptionName): string {
        const text = values[name];
        if (!text?.trim()) throw new Error(`--${name} is required.\n${USAGE}`);
        return text;
    }

    function readNumber(name: OptionName, maximum: number): number {
        const value = Number(readText(name));
        if (value >= 0 && value <= maximum) return value;
        throw new Error(
            `--${name} must be a number from 0 to ${maximum}; got "${readText(name)}".`
        );
    }

    function readTimeMs(): number {
        const text = readText('time');
        if (ZONED_TIME_PATTERN.test(text) && !Number.isNaN(Date.parse(text)))
            return Date.parse(text);
        throw new Error(
            `--time must be an ISO 8601 time with an offset, such as 2026-11-07T06:00:00-05:00; got "${text}".`
        );
    }

    return {
        siteDirectory: path.resolve(baseDirectory, readText('site')),
        boundaryPath: path.resolve(baseDirectory, readText('boundary')),
        outputDirectory: path.resolve(baseDirectory, readText('out')),
        conditions: {
            timeMs: readTimeMs(),
            windFromDeg: readNumber('wind-from', 360),
            windMph: readNumber('wind-mph', MAX_WIND_MPH),
        },
    };
}
