import {
    CELL_SIZE_M,
    findCellIndex,
    getBearing,
    getBoundsCenter,
    getCellCenter,
    getDistanceM,
} from '../geo';
import { COMPASS_POINTS, type CompassPoint, type LatLon } from '../model';
import { completeTask } from '../task';
import { measureCellAir } from './air/airflow';
import { createTypicalAir } from './air/ambient-air';
import { tracePlumeInAir } from './air/scent-plume';
import { getBoundarySideM } from './ground/zones';
import { getNeighborOffsets } from './kernels/grid-size';
import { findSpacedPeaks } from './kernels/peaks';
import { CellFlag, CellStatus } from './layers';
import { scoreGround } from './scoring/factor';
import { MODELS } from './scoring/models';
import { scoreCellInAir } from './scoring/score';
import type { StandSuggestion, TerrainAnalysis } from './types';
import { getDirectionName } from './wording/direction';
import { describeSpotInRange } from './wording/spot';

const MAX_SUGGESTIONS = 5;
const MAX_CANDIDATES = 25;
/** Points that a site loses for each better site of its own kind. */
const REPEAT_PENALTY = 5;
const MIN_SPACING_M = 150;
const SPACING_SHARE_OF_SIDE = 1 / 6;
const MIN_GROUND_SCORE = 30;
/** A hunter sits beside the deer's path and outside their beds, so those cells rank lower. */
const OCCUPIED_CELL_SHARE = 0.75;
const WANDER_SHARE = 0.4;
const SWIRL_PENALTY = 0.3;
/** A wind works if its scent margin is within this many points of the best wind's. */
const MARGIN_TOLERANCE = 15;
/** Deer come from some side of every stand, so no more than half the compass is suggested. */
const MAX_WINDS = 8;
const MAX_FALLBACK_WINDS = 3;

/**
 * Returns the forecast winds, in compass order, that carry scent from `location` away from bedding
 * and travel. Where none is clean it returns the least harmful. Empty off the grid and in gaps.
 */
export function suggestWinds(analysis: TerrainAnalysis, location: LatLon): CompassPoint[] {
    const cellIndex = findCellIndex(analysis.spec, location);
    if (cellIndex === null || analysis.layers.status[cellIndex] === CellStatus.elevationGap)
        return [];
    const options = COMPASS_POINTS.map((wind) => {
        const air = createTypicalAir(wind);
        const contacts = tracePlumeInAir(analysis, air, location)?.contacts ?? [];
        return {
            wind,
            reachesBedding: contacts.some(({ kind }) => kind !== 'corridor'),
            margin:
                measureCellAir(analysis, air, cellIndex, 'scentMargin') -
                SWIRL_PENALTY * measureCellAir(analysis, air, cellIndex, 'swirl'),
        };
    });
    const margins = blendMargins(options.map(({ margin }) => margin));
    const ranked = options
        .map((option, index) => ({ ...option, margin: margins[index] }))
        .sort((first, second) => second.margin - first.margin);
    const clean = ranked.filter(({ reachesBedding }) => !reachesBedding);
    const shortlist =
        clean.length > 0 ? clean.slice(0, MAX_WINDS) : ranked.slice(0, MAX_FALLBACK_WINDS);
    const accepted = shortlist.filter(
        ({ margin }) => margin >= shortlist[0].margin - MARGIN_TOLERANCE
    );
    return COMPASS_POINTS.filter((wind) => accepted.some((option) => option.wind === wind));
}

/** The real wind wanders, so each margin takes in the others, the nearer winds more. */
function blendMargins(margins: number[]): number[] {
    const stepRadians = (2 * Math.PI) / margins.length;
    return margins.map((margin, index) => {
        const weightedSum = margins.reduce(
            (sum, other, otherIndex) =>
                sum + other * (1 + Math.cos((otherIndex - index) * stepRadians)),
            0
        );
        return (1 - WANDER_SHARE) * margin + (WANDER_SHARE * weightedSum) / margins.length;
    });
}

/** Returns up to five well-spaced stand sites inside the boundary, best first. */
export function suggestStands(analysis: TerrainAnalysis): StandSuggestion[] {
    return completeTask(computeStandSuggestions(analysis));
}

/** `suggestStands` as a task that yields before each site, so that it can span several frames. */
export function* computeStandSuggestions(
    analysis: TerrainAnalysis
): Generator<void, StandSuggestion[]> {
    const suggestions: StandSuggestion[] = [];
    for (const cellIndex of selectVariedCells(analysis)) {
        yield;
        suggestions.push(createSuggestion(analysis, cellIndex));
    }
    suggestions.sort((first, second) => second.score - first.score);
    const names = suggestions.map(({ name }) => name);
    return suggestions.map((suggestion, index) => {
        const repeatCount = countEarlierRepeats(names, index);
        return repeatCount > 0
            ? { ...suggestion, name: `${suggestion.name} ${repeatCount + 1}` }
            : suggestion;
    });
}

function countEarlierRepeats(texts: string[], index: number): number {
    return texts.slice(0, index).filter((text) => text === texts[index]).length;
}

/** Returns the best well-spaced cells, preferring a mix of funnels, saddles, corners and so on. */
function selectVariedCells({ spec, boundary, layers }: TerrainAnalysis): number[] {
    const { insideBoundary, flags } = layers;
    const excludedFlags = CellFlag.beddingZone | CellFlag.access;
    const occupiedFlags = CellFlag.bedding | CellFlag.corridor;
    const scores = new Float32Array(scoreGround(MODELS.standPlacement, layers));
    for (let cell = 0; cell < scores.length; cell++) {
        const isEligible = insideBoundary[cell] && !(flags[cell] & excludedFlags);
        if (!isEligible || scores[cell] < MIN_GROUND_SCORE) scores[cell] = 0;
        else if (flags[cell] & occupiedFlags) scores[cell] *= OCCUPIED_CELL_SHARE;
    }
    const spacingM = Math.max(MIN_SPACING_M, SPACING_SHARE_OF_SIDE * getBoundarySideM(boundary));
    const peaks = findSpacedPeaks(spec, scores, spacingM / CELL_SIZE_M, MAX_CANDIDATES);
    const titles = peaks.map((cell) => describeSpotInRange(spec, layers, cell).title);
    return peaks
        .map((cell, index) => ({
            cell,
            merit: scores[cell] - REPEAT_PENALTY * countEarlierRepeats(titles, index),
        }))
        .sort((first, second) => second.merit - first.merit)
        .slice(0, MAX_SUGGESTIONS)
        .map(({ cell }) => cell);
}

function createSuggestion(analysis: TerrainAnalysis, cellIndex: number): StandSuggestion {
    const location = getCellCenter(analysis.spec, cellIndex);
    const goodWinds = suggestWinds(analysis, location);
    const scores = goodWinds.map((wind) =>
        scoreCellInAir(analysis, 'standPlacement', createTypicalAir(wind), cellIndex)
    );
    const spot = describeSpotInRange(analysis.spec, analysis.layers, cellIndex);
    return {
        location,
        name: `${getSectorName(analysis, location)} ${spot.title}`,
        score: Math.round(scores.reduce((sum, score) => sum + score, 0) / scores.length),
        reason: [spot.sentence, ...describeTraffic(analysis, cellIndex)].join(' '),
        goodWinds,
    };
}

function getSectorName({ spec, boundary }: TerrainAnalysis, location: LatLon): string {
    const center = getBoundsCenter(spec);
    if (getDistanceM(center, location) < getBoundarySideM(boundary) / 6) return 'Middle';
    const direction = getDirectionName(getBearing(center, location));
    return direction[0].toUpperCase() + direction.slice(1);
}

function describeTraffic({ spec, layers }: TerrainAnalysis, cellIndex: number): string[] {
    const isBesideCorridor = getNeighborOffsets(spec).some(
        (offset) => layers.flags[cellIndex + offset] & CellFlag.corridor
    );
    if (isBesideCorridor) return ['A likely corridor passes within bow range.'];
    return layers.routeStrength[cellIndex] >= 60 ? ['It lies between bedding and food.'] : [];
}
