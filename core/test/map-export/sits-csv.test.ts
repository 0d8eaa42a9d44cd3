import { parse } from 'papaparse';
import { exportSits } from '../../src/map-export';
import type { HuntLog } from '../../src/model';

const HUNT: HuntLog = {
    id: 'hunt',
    version: 1,
    standId: 'stand',
    userId: 'dale',
    start: '2026-11-09T21:00:00.000Z',
    end: '2026-11-10T00:15:00.000Z',
    deerSeen: 3,
    notes: 'A doe, then "Split Brow"\nat dusk',
    predictedScore: 81,
    forecast: {
        hourStart: '2026-11-09T22:00:00.000Z',
        temperatureF: -4.2,
        windFromDeg: 310,
        windMph: 8.06,
        precipitationPct: 0,
    },
};

function exportText(hunts: HuntLog[], standName = 'Oak'): string {
    return exportSits({
        property: { name: 'Farm', timeZone: 'America/Chicago' },
        stands: [{ id: 'stand', name: standName }],
        members: [{ userId: 'dale', displayName: 'Dale' }],
        hunts,
    }).text;
}

function exportRows(hunts: HuntLog[], standName?: string) {
    return parse<Record<string, string>>(exportText(hunts, standName), { header: true }).data;
}

it('writes a sit in the time zone of its property', () => {
    expect(exportRows([HUNT])).toEqual([
        {
            Date: '2026-11-09',
            Start: '15:00',
            End: '18:15',
            'Time zone': 'America/Chicago',
            Hours: '3.25',
            Stand: 'Oak',
            Hunter: 'Dale',
            'Deer seen': '3',
            'Predicted score': '81',
            'Wind from': 'NW',
            'Wind (mph)': '8',
            'Temperature (F)': '-4',
            Notes: HUNT.notes,
        },
    ]);
});

it('leaves unknown weather blank', () => {
    expect(exportRows([{ ...HUNT, forecast: null }])).toMatchObject([
        { 'Wind from': '', 'Wind (mph)': '' },
    ]);
});

it('lists the oldest sit first', () => {
    const earlier = { ...HUNT, start: '2026-11-09T12:00:00.000Z' };
    expect(exportRows([HUNT, earlier]).map((row) => row.Start)).toEqual(['06:00', '15:00']);
});

it.each(['=1+1', '+1', '-North', '@SUM(A1)', ' =1', '=1\n+2'])('keeps %j as text', (text) => {
    expect(exportRows([{ ...HUNT, notes: text }], text)).toMatchObject([
        { Stand: `'${text}`, Notes: `'${text}` },
    ]);
});

it('starts with a byte-order mark', () => {
    expect(exportText([HUNT])).toMatch(/^\uFEFFDate,/);
});
