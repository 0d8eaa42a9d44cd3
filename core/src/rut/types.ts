/** A date that recurs every year, as `MM-DD`. */
export type MonthDay = string;

export interface RutSource {
    /** Display text that completes "Based on ...". */
    credit: string;
    url: string;
}

/**
 * How a peak's dates follow from their source.
 * - `range`: the source states both dates.
 * - `date`: the source gives one date, which is widened by 7 days each way.
 * - `wording`: the source has only words, such as "mid-November".
 */
export type RutDerivation = 'range' | 'date' | 'wording';

export interface RutBasis extends RutSource {
    derivation: RutDerivation;
}

/** Peak breeding. Both dates are inclusive, and `peakEnd` can fall after New Year. */
export interface RutPeak {
    peakStart: MonthDay;
    peakEnd: MonthDay;
}

export interface RutCalendar extends RutPeak {
    /** The two-letter postal code. */
    state: string;
    /** Null for the state's default calendar. */
    region: string | null;
    /** Null when no source supports the dates, which are then displayed as approximate. */
    basis: RutBasis | null;
}
