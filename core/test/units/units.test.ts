import {
    formatArea,
    formatCount,
    formatDistance,
    formatElevation,
    formatSpeed,
    formatTemperature,
    formatTemperatureChange,
} from '../../src/units';

describe.each([
    ['an area', formatArea, 1200, '1,200 acres', '486 ha'],
    ['a small area', formatArea, 1, '1 acre', '0.4 ha'],
    ['a short distance', formatDistance, 200, '219 yd', '200 m'],
    ['a long distance', formatDistance, 2414, '1.5 mi', '2.4 km'],
    ['an elevation', formatElevation, 1000, '3,281 ft', '1,000 m'],
    ['a speed', formatSpeed, 15, '15 mph', '24 km/h'],
    ['a temperature just below freezing', formatTemperature, 31.9, '32 °F', '0 °C'],
    ['a temperature change', formatTemperatureChange, 9, '9 °F', '5 °C'],
])('%s', (_description, formatValue, value, expectedImperial, expectedMetric) => {
    it('formats in imperial units', () => {
        expect(formatValue(value, 'imperial')).toBe(expectedImperial);
    });

    it('formats in metric units', () => {
        expect(formatValue(value, 'metric')).toBe(expectedMetric);
    });
});

describe('formatCount', () => {
    it.each([
        [0, '0 stands'],
        [1, '1 stand'],
        [3, '3 stands'],
    ])('formats %i', (count, expectedText) => {
        expect(formatCount(count, 'stand')).toBe(expectedText);
    });
});
