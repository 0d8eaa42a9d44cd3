import { createGridSpec } from '@leeside/core/geo';
import type { ScoutingRun } from '@leeside/core/model';
import { isRunOutdated } from '@leeside/core/run';
import { decodeAnalysis, MODEL_IDS, type TerrainAnalysis } from '@leeside/core/terrain';
import type { RunCellDto } from '../../src/run/interfaces/run-cell.dto';
import { RunTerrainEntity } from '../../src/run/interfaces/run-terrain.entity';
import { setUpServer } from '../support/fixtures';
import { createFeature, getSnapshot, TRAIL_FIELDS } from '../support/records';
import {
    createFarm,
    type Farm,
    scoutFarm,
    startRun,
    startScoutingApi,
    waitForRun,
} from '../support/scouting';

const api = setUpServer(startScoutingApi);

describe('a finished run', () => {
    let farm: Farm;
    let run: ScoutingRun;

    beforeAll(async () => {
        farm = await createFarm(api);
        const { lat, lon } = farm.location;
        const coordinates = [
            [lon, lat],
            [lon + 0.001, lat + 0.001],
        ];
        await createFeature(farm.owner, farm.property.id, {
            geometry: { type: 'LineString', coordinates },
        });
        run = await scoutFarm(farm);
    });

    const requestTerrain = () => farm.owner.http.get(`/runs/${run.id}/terrain`);
    const requestCells = (query: string) => farm.owner.http.get(`/runs/${run.id}/cells?${query}`);

    async function getAnalysis(): Promise<TerrainAnalysis> {
        const response = await requestTerrain().expect(200);
        return decodeAnalysis(response.body as Buffer);
    }

    async function listCells(query: string): Promise<RunCellDto[]> {
        const response = await requestCells(query).expect(200);
        return response.body as RunCellDto[];
    }

    it('is done, with no notice', () => {
        expect(run).toMatchObject({
            status: 'done',
            stage: null,
            failureReason: null,
            notices: [],
        });
    });

    it('names its sources', () => {
        const { ELEVATION_NAME, CANOPY_NAME, LAND_COVER_NAME, WEATHER_NAME } =
            api.standIns.environment;
        expect(run.sources).toEqual([
            ELEVATION_NAME,
            `${CANOPY_NAME} (2025)`,
            LAND_COVER_NAME,
            WEATHER_NAME,
        ]);
    });

    it('keeps the forecast that it read', async () => {
        const { body } = await farm.owner.http.get(`/properties/${farm.property.id}/weather`);
        expect(run.weatherSnapshot).toEqual(body);
    });

    it('has the digest that a phone computes from its snapshot', async () => {
        const { properties, features } = await getSnapshot(farm.owner);
        expect(isRunOutdated(run, properties[0].boundary, features)).toBe(false);
        expect(isRunOutdated(run, properties[0].boundary, [])).toBe(true);
    });

    it("serves an analysis of the property's grid", async () => {
        expect((await getAnalysis()).spec).toEqual(createGridSpec(farm.property.boundary));
    });

    it("analyzes the property's trails and zones", async () => {
        expect((await getAnalysis()).features).toMatchObject([{ name: TRAIL_FIELDS.name }]);
    });

    it('keeps the binary out of HTTP caches', async () => {
        await requestTerrain().expect('Cache-Control', 'no-store');
    });

    it.each(MODEL_IDS)(
        'lists %s cells whose weighted factors sum to their score',
        async (model) => {
            const cells = await listCells(`model=${model}`);
            expect(cells).toHaveLength(100);
            for (const { score, factors } of cells) {
                const sum = factors.reduce((total, { value, weight }) => total + value * weight, 0);
                expect(Math.abs(sum - score)).toBeLessThanOrEqual(1);
            }
        }
    );

    it('pages the cells by offset and limit', async () => {
        const cells = await listCells('model=bedding&limit=8');
        await expect(listCells('model=bedding&offset=5&limit=3')).resolves.toEqual(cells.slice(5));
    });

    it('lists no cells past the last one', async () => {
        await expect(listCells('model=bedding&offset=1000')).resolves.toEqual([]);
    });

    it.each([
        '',
        'model=moon',
        'model=bedding&limit=501',
        'model=bedding&offset=-1',
        'model=bedding&limit=x',
    ])('rejects the cell query %j', async (query) => {
        await requestCells(query).expect(400);
    });
});

describe('a run in progress', () => {
    it.each([
        ['weather', 'weather'],
        ['terrain', 'elevation'],
    ] as const)('reports the %s stage while it waits for %s', async (stage, service) => {
        const { owner, property, location } = await createFarm(api);
        api.standIns.scenario.setFault(service, 'slow', location);
        const { id } = await startRun(owner, property.id);
        const run = await waitForRun(owner, id, (candidate) => candidate.stage === stage);
        api.standIns.scenario.setFault(service, null, location);
        expect(run.status).toBe('running');
    });
});

describe('successive runs', () => {
    it('keep only the two newest binaries', async () => {
        const farm = await createFarm(api);
        const runs = [await scoutFarm(farm), await scoutFarm(farm), await scoutFarm(farm)];
        const responses = await Promise.all(
            runs.map(({ id }) => farm.owner.http.get(`/runs/${id}/terrain`))
        );
        expect(responses.map(({ status }) => status)).toEqual([404, 200, 200]);
    });

    it('appear in the snapshot as the newest run and the newest done run', async () => {
        const farm = await createFarm(api);
        await scoutFarm(farm);
        const doneRun = await scoutFarm(farm);
        api.standIns.scenario.setFault('elevation', 'down', farm.location);
        const failedRun = await scoutFarm(farm);
        const expected = [failedRun, doneRun].map(({ weatherSnapshot, ...summary }) => summary);
        expect((await getSnapshot(farm.owner)).runs).toEqual(expected);
    });
});

it('asks for a new run when the cells of an unreadable binary are requested', async () => {
    const farm = await createFarm(api);
    const { id } = await scoutFarm(farm);
    await api.dataSource.manager.update(RunTerrainEntity, id, { bytes: Buffer.from('damaged') });

    const { body } = await farm.owner.http.get(`/runs/${id}/cells?model=bedding`);

    expect(body).toEqual({ statusCode: 404, message: expect.stringContaining('scouting again') });
});
