import { type DateTimeJSOptions, FixedOffsetZone, IANAZone } from 'luxon';
import { DAY_MS, floorToHour } from './instant';

/** Shorter than the time between any two offset changes of a US zone. */
const OFFSET_PERIOD_MS = 14 * DAY_MS;

/**
 * Luxon resolves each UTC offset through `Intl`, which is a slow native call on Hermes. A period
 * with equal offsets at both ends needs no other lookup, and US offsets change only on the hour.
 */
class CachedZone extends IANAZone {
    private readonly offsetByTime = new Map<number, number>();

    override offset(timeMs: number): number {
        const periodStartMs = Math.floor(timeMs / OFFSET_PERIOD_MS) * OFFSET_PERIOD_MS;
        const startOffset = this.lookUpOffset(periodStartMs);
        const isConstant = startOffset === this.lookUpOffset(periodStartMs + OFFSET_PERIOD_MS);
        return isConstant ? startOffset : this.lookUpOffset(floorToHour(timeMs));
    }

    private lookUpOffset(timeMs: number): number {
        let offsetMinutes = this.offsetByTime.get(timeMs);
        if (offsetMinutes === undefined) {
            offsetMinutes = super.offset(timeMs);
            this.offsetByTime.set(timeMs, offsetMinutes);
        }
        return offsetMinutes;
    }
}

const zoneByName = new Map<string, CachedZone>();

/**
 * With an English locale, Luxon formats from its own tables. With any other it calls
 * `Intl.DateTimeFormat.formatToParts`, which mislabels month and weekday parts on Hermes for iOS.
 */
const LOCALE = 'en-US';

export const UTC_OPTIONS: DateTimeJSOptions = { zone: 'utc', locale: LOCALE };

/** A point at sea has a zone such as "Etc/GMT+6", which Hermes for iOS rejects. */
const NAUTICAL_ZONE_PATTERN = /^Etc\/GMT([+-]\d+)$/;

/** Returns Luxon options that depend on neither the device's time zone nor its locale. */
export function getZoneOptions(timeZone: string): DateTimeJSOptions {
    const hoursWest = NAUTICAL_ZONE_PATTERN.exec(timeZone)?.[1];
    if (hoursWest) {
        return { zone: FixedOffsetZone.instance(-60 * Number(hoursWest)), locale: LOCALE };
    }
    let zone = zoneByName.get(timeZone);
    if (!zone) {
        zone = new CachedZone(timeZone);
        if (!zone.isValid) throw new RangeError(`timeZone is not an IANA zone: ${timeZone}`);
        zoneByName.set(timeZone, zone);
    }
    return { zone, locale: LOCALE };
}
