import type { StandType } from '../../model';
import type { ItemKind } from '../types';
import type { Labels } from './labels';

/** A loop is a line that encloses ground. */
export type ShapeClass = 'point' | 'line' | 'loop' | 'area';

/** Pairs of a value and the words that suggest it. The first match wins. */
type Rules<Value> = readonly (readonly [Value, RegExp])[];

/** Matches any of the `|`-separated `words` as a whole word, singular or plural. */
function matchWords(words: string): RegExp {
    return new RegExp(`\\b(${words})s?\\b`);
}

const STAND_WORDS = matchWords(
    '(tree|deer)?stand|blind|ladder|(hang|lock) ?on|climber|tripod|shooting house|saddle tree'
);
/** Pins of things that Leeside does not keep. */
const OTHER_PIN_WORDS = matchWords(
    '(trail)?cam|camera|rub|scrape|shed|blood|scat|dropping|track|sign|sighting|harvest|kill|shot|' +
        'gate|camp|campground|cabin|house|residence|mineral|lick|water|pond|crossing|pinch point|' +
        'turkey|roost|photo'
);
const PARKING_WORDS = matchWords('parking|park here|truck|trail ?head|pull ?(off|out)');
const BEDDING_WORDS = matchWords('bed|bedding|bedroom');
const SANCTUARY_WORDS = matchWords('sanctuary|sanctuaries|refuge|no go|keep out|off limit');
const FOOD_PIN_WORDS = matchWords('food|(food)?plot|feeder');
const CROP_WORDS = matchWords(
    'clover|corn|(soy)?bean|alfalfa|brassica|turnip|radish|wheat|oat|rye|milo|sorghum|chicory|' +
        'acorn|oak flat|apple|orchard|crop|ag|hay|(corn|bean|hay)?field'
);
const COVER_WORDS = matchWords('thicket|crp|switch ?grass|hinge cut|clear ?cut|cutover|cattail');
const BOUNDARY_WORDS = matchWords(
    'boundary|boundaries|property|perimeter|border|lease|parcel|tract|farm|ranch'
);
const TRAIL_WORDS = matchWords('trail|road|path|lane|access|two track|loop');
/** Lines that people do not walk. As trails, they would push likely buck bedding away. */
const OTHER_LINE_WORDS = matchWords(
    '(deer|game|buck|doe|blood) (trail|path|run)|(rub|scrape|property) line|boundary|shooting lane'
);
const LANDMARK_WORDS = matchWords('fence|fenceline|creek|stream|river|ditch');

const AREA_RULES: Rules<ItemKind | null> = [
    ['sanctuary', SANCTUARY_WORDS],
    ['bedding', BEDDING_WORDS],
    ['parking', PARKING_WORDS],
    ['food', FOOD_PIN_WORDS],
    ['boundary', BOUNDARY_WORDS],
    ['bedding', COVER_WORDS],
    ['food', CROP_WORDS],
];

const KIND_RULES: Record<ShapeClass, Rules<ItemKind | null>> = {
    point: [
        ['stand', STAND_WORDS],
        ['parking', PARKING_WORDS],
        [null, OTHER_PIN_WORDS],
        ['sanctuary', SANCTUARY_WORDS],
        ['bedding', BEDDING_WORDS],
        ['food', FOOD_PIN_WORDS],
    ],
    line: [
        [null, OTHER_LINE_WORDS],
        ['trail', TRAIL_WORDS],
        [null, LANDMARK_WORDS],
    ],
    loop: [['trail', TRAIL_WORDS], ...AREA_RULES],
    area: AREA_RULES,
};

const STAND_TYPE_RULES: Rules<StandType> = [
    ['hang-on', matchWords('(hang|lock) ?on|climber|saddle tree')],
    ['ladder', matchWords('ladder|tripod')],
    ['blind', matchWords('blind|box|tower|shooting house|pop ?up')],
    ['ground', matchWords('ground')],
];

function applyRules<Value>(rules: Rules<Value>, texts: string[]): Value | undefined {
    for (const text of texts) {
        const rule = rules.find(([, pattern]) => pattern.test(text));
        if (rule) return rule[0];
    }
    return undefined;
}

/** Returns null for something that Leeside does not keep, and undefined when no word is known. */
export function guessKind(shapeClass: ShapeClass, labels: Labels): ItemKind | null | undefined {
    return applyRules(KIND_RULES[shapeClass], [labels.icon, labels.name, labels.folder]);
}

/** Most apps have one icon for all stands, so the name comes first. */
export function guessStandType({ name, icon, notes }: Labels): StandType {
    return applyRules(STAND_TYPE_RULES, [name, icon, notes]) ?? 'ladder';
}
