import { formatHour, formatRelativeDate, formatTimeRange, resolveLocalTime } from '../../src/time';

const CHICAGO = 'America/Chicago';

function resolveTime(time: string): number {
    return resolveLocalTime('2027-11-06', time, CHICAGO);
}

test.each([
    ['00:00', '12 AM'],
    ['07:00', '7 AM'],
    ['12:00', '12 PM'],
    ['23:00', '11 PM'],
])('formatHour writes %s as %s', (time, expected) => {
    expect(formatHour(resolveTime(time), CHICAGO)).toBe(expected);
});

test.each([
    ['Etc/GMT+6', '6 AM'],
    ['Etc/GMT-2', '2 PM'],
])('formatHour writes noon UTC in the nautical zone %s as %s', (timeZone, expected) => {
    expect(formatHour(Date.parse('2027-01-08T12:00Z'), timeZone)).toBe(expected);
});

test.each([
    ['06:22', '07:00', '6:22–7:00 AM'],
    ['11:00', '12:00', '11:00 AM–12:00 PM'],
])('formatTimeRange writes %s to %s as %s', (start, end, expected) => {
    const interval = { startMs: resolveTime(start), endMs: resolveTime(end) };
    expect(formatTimeRange(interval, CHICAGO)).toBe(expected);
});

test.each([
    ['2027-11-05', 'Yesterday'],
    ['2027-11-06', 'Today'],
    ['2027-11-07', 'Tomorrow'],
    ['2027-11-08', 'Mon, Nov 8'],
    ['2026-11-08', 'Sun, Nov 8, 2026'],
])('formatRelativeDate writes %s as %s', (date, expected) => {
    expect(formatRelativeDate(date, '2027-11-06')).toBe(expected);
});
