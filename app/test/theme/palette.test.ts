import { DARK_PALETTE, LIGHT_PALETTE, type ColorName } from '../../src/theme/palette';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_ON_BACKGROUND: [ColorName, ColorName][] = [
    ['text', 'page'],
    ['text', 'card'],
    ['text', 'divider'],
    ['heading', 'page'],
    ['heading', 'card'],
    ['heading', 'divider'],
    ['heading', 'infoFill'],
    ['caption', 'page'],
    ['caption', 'card'],
    ['caption', 'divider'],
    ['danger', 'page'],
    ['danger', 'card'],
    ['danger', 'dangerFill'],
    ['onDanger', 'danger'],
    ['warning', 'card'],
    ['warning', 'warningFill'],
    ['onControl', 'control'],
    ['onControl', 'selectionFill'],
    ['onControl', 'chartTop'],
    ['activeTab', 'control'],
];

/** Returns the WCAG relative luminance of a `#RRGGBB` color. */
function getLuminance(color: string): number {
    const [red, green, blue] = [1, 3, 5].map((offset) => {
        const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
    const luminances = [firstColor, secondColor].map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([LIGHT_PALETTE, DARK_PALETTE])('the $scheme palette', (palette) => {
    test.each(TEXT_ON_BACKGROUND)('%s on %s meets WCAG AA', (text, background) => {
        expect(getContrast(palette[text], palette[background])).toBeGreaterThanOrEqual(
            MIN_TEXT_CONTRAST
        );
    });
});
