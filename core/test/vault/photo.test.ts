import { findCaptureYear } from '../../src/vault';

const CURRENT_YEAR = 2026;

test.each([
    ['a capture date', '2023:11:08 06:40:00', 2023],
    ['a capture date and a later edit', '2025:01:02 10:00:00,2023:11:08 06:40:00', 2023],
    ['an unset clock', '0000:00:00 00:00:00', undefined],
    ['a clock in the future', '2099:11:08 06:40:00', undefined],
    ['no date', ',', undefined],
])('finds the year of a photo with %s', (_description, text, expectedYear) => {
    expect(findCaptureYear(text, CURRENT_YEAR)).toBe(expectedYear);
});
