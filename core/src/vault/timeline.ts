import { computeGrossScore } from '../antler/gross-score';
import type { BuckYear, Photo } from '../model';

export interface YearScore {
    kind: 'taped' | 'estimate';
    /** The buck year that holds this score. */
    buckYearId: string;
    /** The gross score, in inches. */
    inches: number;
    range?: { low: number; high: number };
    confidence?: number;
}

/** One year of one buck. Two phones can each add the year, so it can span several records. */
export interface TimelineYear<Year extends BuckYear = BuckYear, YearPhoto extends Photo = Photo> {
    year: number;
    records: Year[];
    photos: YearPhoto[];
    /** The most trusted first: taped scores before estimates, then the newer record. */
    scores: YearScore[];
}

export interface ScoredYear {
    year: number;
    score: YearScore;
}

function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    for (const item of items) {
        const group = groups.get(getKey(item));
        if (group) group.push(item);
        else groups.set(getKey(item), [item]);
    }
    return groups;
}

function findTapedScore({ id, measurements }: BuckYear): YearScore | undefined {
    if (!measurements) return undefined;
    return { kind: 'taped', buckYearId: id, inches: computeGrossScore(measurements) };
}

function findEstimate(record: BuckYear): YearScore | undefined {
    const { id, estScore, estLow: low, estHigh: high, confidence } = record;
    if (estScore === null) return undefined;
    return {
        kind: 'estimate',
        buckYearId: id,
        inches: estScore,
        range: low !== null && high !== null ? { low, high } : undefined,
        confidence: confidence ?? undefined,
    };
}

function listScores(records: BuckYear[]): YearScore[] {
    const newestFirst = [...records].reverse();
    return [...newestFirst.map(findTapedScore), ...newestFirst.map(findEstimate)].filter(
        (score) => score !== undefined
    );
}

/** Returns each buck's years, newest first, by buck id. Both lists are in creation order. */
export function buildTimelines<Year extends BuckYear, YearPhoto extends Photo>(
    buckYears: readonly Year[],
    photos: readonly YearPhoto[]
): Map<string, TimelineYear<Year, YearPhoto>[]> {
    const photosByRecordId = groupBy(photos, (photo) => photo.buckYearId);
    const buildTimeline = (buckRecords: Year[]) =>
        [...groupBy(buckRecords, (record) => record.year)]
            .map(([year, records]) => ({
                year,
                records,
                photos: records.flatMap(({ id }) => photosByRecordId.get(id) ?? []),
                scores: listScores(records),
            }))
            .sort((first, second) => second.year - first.year);
    const recordsByBuckId = groupBy(buckYears, (record) => record.buckId);
    return new Map([...recordsByBuckId].map(([id, records]) => [id, buildTimeline(records)]));
}

/** Returns the most trusted score of each year that has one, in the order of `timeline`. */
export function listScoredYears(timeline: TimelineYear[]): ScoredYear[] {
    return timeline.flatMap(({ year, scores }) =>
        scores.length > 0 ? { year, score: scores[0] } : []
    );
}
