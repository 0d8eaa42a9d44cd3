import { dirname, join } from 'node:path';
import buck from '@leeside/app/src/components/Artwork/buck.json';
import emblem from '@leeside/app/src/components/Artwork/emblem.json';
import sharp from 'sharp';

interface IconSpec {
    fileName: string;
    sizePx: number;
    /** Half the side of the square to render, in the emblem's coordinates. */
    extent: number;
    markup: string;
}

const OUTPUT_DIRECTORY = join(dirname(require.resolve('@leeside/app/package.json')), 'assets');

/** Android displays the middle two thirds of an adaptive icon's layers. */
const ADAPTIVE_EXTENT = emblem.radius * 1.5;

function drawScenery(): string {
    const { scenery, wind, paints } = emblem;
    const fills = scenery.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`);
    return `${fills.join('')}<path d="${wind.d}" fill="none" stroke="${paints.marking}"
        stroke-width="${wind.strokeWidth}" stroke-linecap="round"/>`;
}

function drawBuck(paints: Record<string, string> = emblem.paints): string {
    const shapes = [...buck.bust, ...buck.head];
    return shapes.map(({ d, paint }) => `<path d="${d}" fill="${paints[paint]}"/>`).join('');
}

/** Android reads only the alpha channel of these icons, so the markings are holes. */
function drawMonochromeBuck(): string {
    return `<mask id="buck">${drawBuck({ coat: 'white', neck: 'white', marking: 'black' })}</mask>
        <circle r="${emblem.radius}" fill="white" mask="url(#buck)"/>`;
}

function drawRoundEmblem(): string {
    const { radius, outlineWidth, paints } = emblem;
    const outlineRadius = radius - outlineWidth / 2;
    return `<clipPath id="disc"><circle r="${outlineRadius}"/></clipPath>
        <g clip-path="url(#disc)">${drawScenery()}</g>${drawBuck()}
        <circle r="${outlineRadius}" fill="none" stroke="${paints.coat}"
            stroke-width="${outlineWidth}"/>`;
}

const ICONS: readonly IconSpec[] = [
    {
        fileName: 'icon.png',
        sizePx: 1024,
        extent: emblem.radius,
        markup: drawScenery() + drawBuck(),
    },
    {
        fileName: 'adaptive-background.png',
        sizePx: 1024,
        extent: ADAPTIVE_EXTENT,
        markup: drawScenery(),
    },
    {
        fileName: 'adaptive-foreground.png',
        sizePx: 1024,
        extent: ADAPTIVE_EXTENT,
        markup: drawBuck(),
    },
    {
        fileName: 'adaptive-monochrome.png',
        sizePx: 1024,
        extent: ADAPTIVE_EXTENT,
        markup: drawMonochromeBuck(),
    },
    { fileName: 'notification.png', sizePx: 96, extent: 224, markup: drawMonochromeBuck() },
    { fileName: 'splash.png', sizePx: 1024, extent: emblem.radius, markup: drawRoundEmblem() },
    { fileName: 'favicon.png', sizePx: 96, extent: emblem.radius, markup: drawRoundEmblem() },
];

async function renderIcon({ fileName, sizePx, extent, markup }: IconSpec): Promise<void> {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
        viewBox="${-extent} ${-extent} ${2 * extent} ${2 * extent}">${markup}</svg>`;
    const outputPath = join(OUTPUT_DIRECTORY, fileName);
    await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(outputPath);
    console.log(`Wrote ${outputPath}`);
}

Promise.all(ICONS.map(renderIcon)).catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
});
