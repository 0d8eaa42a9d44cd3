import { type DateTimeJSOptions, IANAZone } from 'luxon';
import { floorToHour } from './instant';

/**
 * Luxon resolves each UTC offset through `Intl`, which is a slow native call on Hermes. US offsets
 * change only on the hour, so one lookup per hour is exact.
 */
class CachedZone extends IANAZone {
    private readonly offsetByHour = new Map<number, number>();

    override offset(timeMs: number): number {
        const hourStartMs = floorToHour(timeMs);
        let offsetMinutes = this.offsetByHour.get(hourStartMs);
        if (offsetMinutes === undefined) {
            offsetMinutes = super.offset(hourStartMs);
            this.offsetByHour.set(hourStartMs, offsetMinutes);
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

/** Returns Luxon options that depend on neither the device's time zone nor its locale. */
export function getZoneOptions(timeZone: string): DateTimeJSOptions {
    let zone = zoneByName.get(timeZone);
    if (!zone) {
        zone = new CachedZone(timeZone);
        if (!zone.isValid) throw new RangeError(`timeZone is not an IANA zone: ${timeZone}`);
        zoneByName.set(timeZone, zone);
    }
    return { zone, locale: LOCALE };
}
