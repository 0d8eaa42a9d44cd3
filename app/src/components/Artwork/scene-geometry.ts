/** The scene in points, centered on x = 0. A phone shows the middle 390 of its width. */
export const SCENE = { left: -700, width: 1400, height: 844 } as const;

/** The sun by day and the moon by night, behind the buck's rack. */
export const DISC = { x: -22, y: 222, radius: 60 } as const;

interface RidgeSpec {
    baseY: number;
    amplitude: number;
    wavelength: number;
    phase: number;
    treeHeight: number;
}

const RIDGES: readonly RidgeSpec[] = [
    { baseY: 268, amplitude: 18, wavelength: 74, phase: 1.7, treeHeight: 0 },
    { baseY: 298, amplitude: 18, wavelength: 88, phase: 3.3, treeHeight: 0 },
    { baseY: 334, amplitude: 17, wavelength: 96, phase: 0.4, treeHeight: 13 },
    { baseY: 382, amplitude: 18, wavelength: 84, phase: 1.9, treeHeight: 27 },
];

/** The x and the height of each pine on the near slope. */
const NEAR_PINES = [
    [-610, 190],
    [-548, 140],
    [-420, 210],
    [-366, 150],
    [-262, 170],
    [-192, 196],
    [-150, 122],
    [196, 150],
    [250, 200],
    [352, 136],
    [470, 214],
    [528, 160],
    [650, 184],
] as const;

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Returns a value in [0, 1) that looks random but is the same on every launch. */
function getJitter(index: number): number {
    return (index * index * GOLDEN_RATIO) % 1;
}

function listPositions(spacing: number): number[] {
    const count = Math.ceil(SCENE.width / spacing) + 1;
    return Array.from({ length: count }, (_, index) => SCENE.left + index * spacing);
}

function formatPoint(x: number, y: number): string {
    return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function getRidgeY({ baseY, amplitude, wavelength, phase }: RidgeSpec, x: number): number {
    const angle = x / wavelength + phase;
    return baseY + amplitude * (Math.sin(angle) + 0.3 * Math.sin(2.3 * angle + phase));
}

/** The near slope is a knoll that is level under the buck. */
function getSlopeY(x: number): number {
    return 424 - 20 * Math.cos((x - 34) / 130);
}

function buildHillPath(getY: (x: number) => number): string {
    const crest = listPositions(7).map((x) => formatPoint(x, getY(x)));
    return `M${SCENE.left} ${SCENE.height}L${crest.join(' ')}V${SCENE.height}Z`;
}

function buildPinePath(x: number, groundY: number, height: number, tierCount: number): string {
    const topY = groundY - height;
    const listEdgePoints = (side: -1 | 1) =>
        Array.from({ length: tierCount }, (_, tier) => {
            const depth = ((tier + 1) / tierCount) * height;
            const reach = side * depth * (0.2 + 0.09 * getJitter(tier + side + Math.round(height)));
            const notchY = topY + depth - (0.12 * height) / tierCount;
            return [formatPoint(x + reach, topY + depth), formatPoint(x + reach * 0.45, notchY)];
        }).flat();
    const outline = [...listEdgePoints(1), ...listEdgePoints(-1).reverse()];
    return `M${formatPoint(x, topY)}L${outline.join(' ')}Z`;
}

function buildTreeLinePath(ridge: RidgeSpec): string {
    if (ridge.treeHeight === 0) return '';
    const trees = listPositions(ridge.treeHeight * 0.3).map((x, index) => {
        const standDensity = 0.75 + 0.35 * Math.sin(x / 37 + ridge.phase);
        const height = ridge.treeHeight * standDensity * (0.8 + 0.7 * getJitter(index));
        return buildPinePath(x, getRidgeY(ridge, x) + height * 0.2, height, 3);
    });
    return trees.join('');
}

function buildGrassPath(): string {
    const blades = listPositions(3).map((x, index) => {
        const height = 5 + 13 * getJitter(index) ** 3;
        const root = formatPoint(x, getSlopeY(x) + 2);
        const tip = formatPoint(height * 0.45, -height);
        return `M${root}q${formatPoint(0, -height * 0.6)} ${tip}L${formatPoint(x + 2, getSlopeY(x) + 2)}Z`;
    });
    return blades.join('');
}

function buildStarPath(): string {
    const stars = listPositions(9).map((x, index) => {
        const y = 240 * getJitter(index);
        // Stars are faintest at the top, where text is displayed over them.
        const radius = y > 140 && index % 2 === 0 ? 1 : 0.5;
        const center = formatPoint(x, y);
        return `M${center}a${radius} ${radius} 0 1 0 0.1 0Z`;
    });
    return stars.join('');
}

function buildScenePaths() {
    return {
        ridges: RIDGES.map((ridge) => ({
            crestY: ridge.baseY - ridge.amplitude,
            path: buildHillPath((x) => getRidgeY(ridge, x)) + buildTreeLinePath(ridge),
        })),
        slope: buildHillPath(getSlopeY) + buildGrassPath(),
        pines: NEAR_PINES.map(([x, height]) =>
            buildPinePath(x, getSlopeY(x) + 12, height, 11)
        ).join(''),
        stars: buildStarPath(),
    };
}

let cachedPaths: ReturnType<typeof buildScenePaths> | undefined;

/** Builds the paths on first use, so a launch that shows no artwork does not pay for them. */
export function getScenePaths() {
    cachedPaths ??= buildScenePaths();
    return cachedPaths;
}
