import { type Fault, FAULTS, type Service } from '../../../dev/src/stand-ins';
import { setUpServer } from '../support/fixtures';
import { createFarm, getRunCount, scoutFarm, startScoutingApi } from '../support/scouting';

type DataService = Exclude<Service, 'tiles'>;

/** Only the stalled service gets a short timeout. Observations share theirs with the forecast. */
const SHORT_TIMEOUTS: Record<DataService, Record<string, string>> = {
    weather: { WEATHER_TIMEOUT_MS: '300' },
    observations: { WEATHER_TIMEOUT_MS: '4000' },
    elevation: { ELEVATION_TIMEOUT_MS: '300' },
    canopy: { CANOPY_TIMEOUT_MS: '300' },
    landCover: { LAND_COVER_TIMEOUT_MS: '300' },
};

const REASON_BY_FAULT: Record<Fault, string> = {
    down: 'is down right now. Try again in a few minutes.',
    slow: 'took too long to answer. Try again in a few minutes.',
    nonsense: 'sent data that could not be read. Try again later.',
};

const sharedApi = setUpServer(startScoutingApi);

async function scoutWithFault(service: DataService, fault: Fault) {
    const api =
        fault === 'slow'
            ? await startScoutingApi({
                  ...sharedApi.standIns.environment,
                  ...SHORT_TIMEOUTS[service],
              })
            : sharedApi;
    try {
        const farm = await createFarm(api);
        sharedApi.standIns.scenario.setFault(service, fault, farm.location);
        const { status, failureReason, notices } = await scoutFarm(farm);
        return { status, failureReason, notices, runCount: await getRunCount(farm.owner) };
    } finally {
        if (api !== sharedApi) await api.stop();
    }
}

describe.each(FAULTS)('with the fault "%s"', (fault) => {
    it.each(['weather', 'elevation'] as const)(
        'in %s, a run fails and is refunded',
        async (service) => {
            await expect(scoutWithFault(service, fault)).resolves.toMatchObject({
                status: 'failed',
                failureReason: `The ${service} service ${REASON_BY_FAULT[fault]}`,
                runCount: 0,
            });
        }
    );

    it.each([
        ['observations', 'Recent temperatures were unavailable'],
        ['canopy', 'used the 2021 map'],
        ['landCover', 'Land cover was unavailable'],
    ] as const)('in %s, a run finishes and says "%s"', async (service, notice) => {
        await expect(scoutWithFault(service, fault)).resolves.toMatchObject({
            status: 'done',
            notices: [expect.stringContaining(notice)],
            runCount: 1,
        });
    });
});

it('fails a run when both sources of tree cover are down', async () => {
    const farm = await createFarm(sharedApi);
    sharedApi.standIns.scenario.setFault('canopy', 'down', farm.location);
    sharedApi.standIns.scenario.setFault('landCover', 'down', farm.location);
    const run = await scoutFarm(farm);
    expect(run.failureReason).toBe(`The tree cover service ${REASON_BY_FAULT.down}`);
});

it('finishes the first run after a weather outage ends', async () => {
    const farm = await createFarm(sharedApi);
    sharedApi.standIns.scenario.setFault('weather', 'down', farm.location);
    await scoutFarm(farm);
    sharedApi.standIns.scenario.setFault('weather', null, farm.location);
    await expect(scoutFarm(farm)).resolves.toMatchObject({ status: 'done' });
});
