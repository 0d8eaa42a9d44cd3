import { isFunnel } from '../ground/funnels';
import { getNeighborOffsets, type GridSize } from '../kernels/grid-size';
import { MIN_COVER_PCT } from '../land-class';
import { Barrier, CellFlag, Landform, type TerrainLayers } from '../layers';

const TITLES_BY_RISING_PRIORITY = ['Edge', 'Corner', 'Bench', 'Saddle', 'Funnel'];

export interface SpotWording {
    /** A noun in title case, for a stand's name. */
    title: string;
    sentence: string;
}

interface LandformWording extends SpotWording {
    beddingSentence: string;
}

export const LANDFORM_WORDING: Partial<Record<number, LandformWording>> = {
    [Landform.saddle]: {
        title: 'Saddle',
        sentence: 'A saddle: the easiest way over this ridge.',
        beddingSentence: 'A saddle: deer cross here, but seldom lie down in the traffic.',
    },
    [Landform.bench]: {
        title: 'Bench',
        sentence: 'A bench: a level path along a steep hillside.',
        beddingSentence: 'A bench: a level bed with a view of everything below.',
    },
    [Landform.point]: {
        title: 'Point',
        sentence: 'A point: deer use it as a ramp between high and low ground.',
        beddingSentence: 'A point: a deer can watch below and slip off either side.',
    },
    [Landform.ridge]: {
        title: 'Ridge',
        sentence: 'A ridge: easy walking, usually just off the top.',
        beddingSentence: 'A ridge: one jump puts a bedded deer over the top and out of sight.',
    },
    [Landform.draw]: {
        title: 'Draw',
        sentence: 'A draw: deer can follow it without being skylined.',
        beddingSentence: 'A draw: a short view and fickle air make it a poor bed.',
    },
};

export const INSIDE_CORNER_SENTENCE =
    'An inside corner: deer skirting the opening all cut around this spot.';

export function getFunnelSentence(barrier: number): string {
    if (barrier === Barrier.water) return 'A funnel: water squeezes deer through here.';
    if (barrier === Barrier.steepGround)
        return 'A funnel: steep ground squeezes deer through here.';
    return 'A funnel: a narrow neck of cover that keeps deer out of the open.';
}

/** Names the feature of a cell that matters most to traveling deer. */
export function describeSpot(layers: TerrainLayers, cellIndex: number): SpotWording {
    const landform = layers.landform[cellIndex];
    const landformWording = LANDFORM_WORDING[landform];
    if (isFunnel(layers, cellIndex)) {
        return { title: 'Funnel', sentence: getFunnelSentence(layers.passageBarrier[cellIndex]) };
    }
    if (landformWording && (landform === Landform.saddle || landform === Landform.bench))
        return landformWording;
    if (layers.flags[cellIndex] & CellFlag.insideCorner) {
        return { title: 'Corner', sentence: INSIDE_CORNER_SENTENCE };
    }
    if (layers.edgeDistance[cellIndex] === 0) {
        return {
            title: 'Edge',
            sentence: 'An edge: deer follow the line where cover meets the open.',
        };
    }
    if (landformWording) return landformWording;
    return layers.concealmentPct[cellIndex] >= MIN_COVER_PCT
        ? { title: 'Cover', sentence: 'Unbroken cover: deer can move here unseen.' }
        : { title: 'Field', sentence: 'Open ground: deer mostly cross it after dark.' };
}

/** Names the foremost feature of a cell or of its neighbors, all of which are within a bow shot. */
export function describeSpotInRange(
    size: GridSize,
    layers: TerrainLayers,
    cellIndex: number
): SpotWording {
    const getPriority = ({ title }: SpotWording) => TITLES_BY_RISING_PRIORITY.indexOf(title);
    return [0, ...getNeighborOffsets(size)]
        .map((offset) => describeSpot(layers, cellIndex + offset))
        .reduce((best, spot) => (getPriority(spot) > getPriority(best) ? spot : best));
}
