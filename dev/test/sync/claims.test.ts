import { buildClaimTimes } from '../../../api/test/support/claims';
import { setUpServer } from '../../../api/test/support/fixtures';
import { STAND_FIELDS } from '../../../app/test/support/builders';
import { createSharedProperty } from '../../../app/test/support/online';
import type { TestDevice } from '../../../app/test/support/test-device';
import { runOffline } from '../support/device-actions';
import { startRealApi } from '../support/real-api';

const api = setUpServer(startRealApi);
let hunter: TestDevice;
let partner: TestDevice;
let standIds: string[];

function claimStand({ writes }: TestDevice, standId: string, isSwitch = false): Promise<string> {
    return writes.createRecord('claims', { standId, ...buildClaimTimes(), isSwitch });
}

/** Lists the stands that `device` shows as claimed by the hunter, without refused claims. */
function listHunterStandIds(device: TestDevice): string[] {
    const { id: hunterId } = hunter.userData.getUser();
    return device
        .getRecords('claims')
        .filter(({ userId, syncState }) => userId === hunterId && syncState !== 'refused')
        .map((claim) => claim.standId);
}

describe('an offline switch from the first stand to the second', () => {
    beforeEach(async () => {
        const { owner, member, propertyId, standId } = await createSharedProperty(api.transport);
        [hunter, partner] = [owner, member];
        const createStand = () =>
            owner.writes.createRecord('stands', { ...STAND_FIELDS, propertyId });
        standIds = [standId, await createStand(), await createStand()];
        await claimStand(hunter, standIds[0]);
        await hunter.syncNow();
        await partner.syncNow();
        await runOffline(hunter, () => claimStand(hunter, standIds[1], true));
    });

    test('shows only the second while it waits', () => {
        expect(listHunterStandIds(hunter)).toEqual([standIds[1]]);
    });

    test('frees the first for partners once it is sent', async () => {
        await hunter.syncNow();
        await partner.syncNow();

        expect(listHunterStandIds(partner)).toEqual([standIds[1]]);
    });

    describe('which a partner claims in the meantime', () => {
        beforeEach(async () => {
            await claimStand(partner, standIds[1]);
            await partner.syncNow();
        });

        test('leaves the hunter with the first', async () => {
            await hunter.syncNow();
            await partner.syncNow();

            expect([hunter, partner].map(listHunterStandIds)).toEqual([
                [standIds[0]],
                [standIds[0]],
            ]);
        });

        test.each([
            ['on to the third', 2],
            ['back to the first', 0],
        ])('does not upset a later offline switch %s', async (_name, standIndex) => {
            await runOffline(hunter, () => claimStand(hunter, standIds[standIndex], true));

            await hunter.syncNow();

            expect(listHunterStandIds(hunter)).toEqual([standIds[standIndex]]);
        });
    });
});
