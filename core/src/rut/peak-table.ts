import type { RUT_SOURCES } from './sources';
import type { MonthDay, RutDerivation } from './types';

/** A row without a source is unverified general knowledge. */
export type PeakRow =
    | [peakStart: MonthDay, peakEnd: MonthDay]
    | [peakStart: MonthDay, peakEnd: MonthDay, keyof typeof RUT_SOURCES, RutDerivation];

/** AK, CA, DC, HI, NV and UT have no hunted whitetail herd, and so no row. */
export const STATE_PEAKS: Record<string, PeakRow> = {
    AL: ['01-15', '02-14', 'alabama', 'wording'],
    AR: ['11-11', '11-25'],
    AZ: ['01-01', '01-25'],
    CO: ['11-11', '11-25'],
    CT: ['11-08', '11-22'],
    DE: ['11-03', '11-17'],
    FL: ['11-01', '11-21'],
    GA: ['11-03', '11-16'],
    IA: ['11-05', '11-19'],
    ID: ['11-11', '11-25'],
    IL: ['11-10', '11-20', 'illinois', 'wording'],
    IN: ['11-05', '11-19'],
    KS: ['11-08', '11-22'],
    KY: ['11-08', '11-22'],
    LA: ['12-01', '12-21'],
    MA: ['11-08', '11-22'],
    MD: ['11-03', '11-17'],
    ME: ['11-14', '11-28'],
    MI: ['11-05', '11-19'],
    MN: ['11-06', '11-20', 'minnesota', 'date'],
    MO: ['11-08', '11-22', 'missouri', 'date'],
    MS: ['12-25', '01-08', 'mississippi', 'date'],
    MT: ['11-11', '11-25'],
    NC: ['11-01', '11-15', 'northCarolina', 'date'],
    ND: ['11-11', '11-25'],
    NE: ['11-08', '11-22'],
    NH: ['11-13', '11-27', 'newHampshire', 'date'],
    NJ: ['11-03', '11-17'],
    NM: ['01-01', '01-25'],
    NY: ['11-08', '11-22'],
    OH: ['11-04', '11-18', 'ohio', 'date'],
    OK: ['11-08', '11-22'],
    OR: ['11-11', '11-25'],
    PA: ['11-08', '11-22', 'pennsylvania', 'wording'],
    RI: ['11-08', '11-22'],
    SC: ['10-15', '11-15', 'southCarolina', 'range'],
    SD: ['11-11', '11-25'],
    TN: ['11-11', '11-25'],
    TX: ['11-08', '11-22'],
    VA: ['11-08', '11-22', 'virginia', 'date'],
    VT: ['11-11', '11-25'],
    WA: ['11-11', '11-25'],
    WI: ['10-23', '11-11', 'wisconsin', 'range'],
    WV: ['11-08', '11-22'],
    WY: ['11-11', '11-25'],
};

/**
 * Properties store a region's name, so renaming one needs a data migration. Names are unique across
 * states, so a property that changes state cannot keep its region.
 */
export const REGION_PEAKS: Partial<Record<string, Record<string, PeakRow>>> = {
    AL: {
        'Bankhead and Black Warrior': ['11-15', '11-30', 'alabamaBankhead', 'wording'],
        Choccolocco: ['12-03', '12-17', 'alabamaForum', 'date'],
        'Chattahoochee Valley': ['11-10', '11-30'],
        'Southwest Alabama': ['01-25', '02-10'],
    },
    AR: {
        'North Arkansas': ['11-06', '11-20', 'arkansas', 'date'],
        'Central and south Arkansas': ['11-27', '12-11', 'arkansas', 'date'],
    },
    FL: {
        'South (Zone A)': ['07-15', '08-15', 'florida', 'wording'],
        'Central and northeast (Zone C)': ['10-01', '11-15'],
        'Green Swamp (Zone B)': ['01-15', '02-15'],
        'Panhandle (Zone D)': ['01-20', '02-20'],
    },
    GA: {
        'Georgia coast': ['10-10', '10-26'],
        'Southwest Georgia': ['11-24', '12-21'],
        'Forsyth County': ['11-10', '11-16', 'georgia', 'range'],
    },
    LA: {
        'Mermentau Basin': ['09-24', '10-07', 'louisiana', 'wording'],
        'Late Mississippi and Atchafalaya bottoms': ['02-15', '02-28', 'louisiana', 'wording'],
        'Southwest Louisiana': ['10-10', '10-31'],
        'Northwest and central Louisiana': ['11-08', '11-30'],
        'East and southeast Louisiana': ['12-20', '01-25'],
    },
    MS: {
        'Northwest Mississippi': ['12-05', '12-25'],
        'Southeast Mississippi': ['01-20', '02-08'],
    },
    NC: {
        'Unit I (west)': ['11-28', '12-12', 'northCarolina', 'date'],
        'Unit II': ['11-13', '11-27', 'northCarolina', 'date'],
        'Unit III': ['11-01', '11-15', 'northCarolina', 'date'],
        'Unit IV': ['10-23', '11-06', 'northCarolina', 'date'],
        'Unit V (east)': ['10-04', '10-18', 'northCarolina', 'date'],
    },
    NM: {
        'Eastern plains': ['11-15', '12-05'],
    },
    SC: {
        'South Carolina coast': ['10-01', '11-01', 'southCarolina', 'range'],
        'Northwest mountains': ['11-15', '12-15', 'southCarolina', 'range'],
    },
    TX: {
        'Gulf Prairies (north)': ['09-23', '10-07', 'texas', 'date'],
        'Gulf Prairies (south)': ['10-24', '11-07', 'texas', 'date'],
        'Post Oak Savannah': ['11-03', '11-17', 'texas', 'date'],
        'Pineywoods (north)': ['11-15', '11-29', 'texas', 'date'],
        'Pineywoods (south)': ['11-05', '11-19', 'texas', 'date'],
        'Rolling Plains (north)': ['11-26', '12-10', 'texas', 'date'],
        'Rolling Plains (south)': ['11-13', '11-27', 'texas', 'date'],
        'Edwards Plateau (east)': ['10-31', '11-14', 'texas', 'date'],
        'Edwards Plateau (central)': ['11-17', '12-01', 'texas', 'date'],
        'Edwards Plateau (west)': ['11-28', '12-12', 'texas', 'date'],
        'Cross Timbers (north)': ['11-08', '11-22', 'texasPress', 'date'],
        'Cross Timbers (south)': ['11-10', '11-24', 'texasPress', 'date'],
        'South Texas (east)': ['12-09', '12-23', 'texasPress', 'date'],
        'South Texas (west)': ['12-17', '12-31', 'texasSouth', 'date'],
        'Trans-Pecos': ['12-01', '12-15'],
    },
};
