import { randomUUID } from 'node:crypto';
import type { Claim, Stand } from '@leeside/core/model';
import { RetentionService } from '../src/retention/retention.service';
import { buildClaimTimes, createClaim, postClaim } from './support/claims';
import { countByStatus, sendInParallel } from './support/concurrency';
import { setUpFixture, setUpServer } from './support/fixtures';
import {
    createHunt,
    createMember,
    createProperty,
    createSharedStand,
    createStand,
    getSnapshot,
    removeMember,
} from './support/records';
import { startTestApi } from './support/test-api';

const api = setUpServer(startTestApi);
const farm = setUpFixture(() => createSharedStand(api));

async function listClaims(): Promise<Claim[]> {
    return (await getSnapshot(farm.owner)).claims;
}

function putClaim({ id, version }: Claim, changes: object) {
    return farm.member.http.put(`/claims/${id}`).send({ version, ...changes });
}

test('shows a claim to the other members', async () => {
    const { id } = await createClaim(farm.member, farm.stand.id);

    expect(await listClaims()).toEqual([
        { id, version: 1, standId: farm.stand.id, userId: farm.member.id, ...buildClaimTimes() },
    ]);
});

describe('a stand that is claimed', () => {
    let claim: Claim;

    beforeEach(async () => {
        claim = await createClaim(farm.owner, farm.stand.id);
    });

    test.each([
        ['the same time', 0, 3],
        ['its start', -2, 1],
        ['its end', 2, 5],
        ['a part of it', 1, 2],
        ['all of it and more', -1, 4],
    ])('refuses a claim on %s, and names the holder', async (_name, startHour, endHour) => {
        const response = await postClaim(
            farm.member,
            farm.stand.id,
            buildClaimTimes(startHour, endHour)
        );

        expect(response.body).toEqual({
            statusCode: 409,
            message: 'Olive has already claimed Oak Flat for that time.',
            current: claim,
        });
    });

    test('refuses a second claim by its holder', async () => {
        const response = await postClaim(farm.owner, farm.stand.id).expect(409);

        expect(response.body.message).toBe('You have already claimed Oak Flat for that time.');
    });

    test('accepts a claim that starts as it ends', async () => {
        expect((await postClaim(farm.member, farm.stand.id, buildClaimTimes(3))).status).toBe(201);
    });

    test('does not block another stand', async () => {
        const otherStand = await createStand(farm.owner, farm.property.id);

        expect((await postClaim(farm.member, otherStand.id)).status).toBe(201);
    });

    test('is free once it is released', async () => {
        await farm.owner.http.delete(`/claims/${claim.id}`).expect(204);

        expect((await postClaim(farm.member, farm.stand.id)).status).toBe(201);
    });

    test('refuses an edit that extends another claim into it', async () => {
        const laterClaim = await createClaim(farm.member, farm.stand.id, buildClaimTimes(3));

        expect((await putClaim(laterClaim, buildClaimTimes(2))).status).toBe(409);
    });
});

describe('a switch', () => {
    let firstClaim: Claim;
    let otherStand: Stand;

    beforeEach(async () => {
        firstClaim = await createClaim(farm.member, farm.stand.id);
        otherStand = await createStand(farm.owner, farm.property.id);
    });

    const postSwitch = (standId: string, overrides = {}) =>
        postClaim(farm.member, standId, { isSwitch: true, ...overrides });

    test('replaces the hunter’s overlapping claim', async () => {
        const response = await postSwitch(otherStand.id, buildClaimTimes(1));

        expect(await listClaims()).toEqual([response.body]);
    });

    test('replaces a claim on another property', async () => {
        const memberStand = await createStand(farm.member, (await createProperty(farm.member)).id);

        await postSwitch(memberStand.id).expect(201);

        expect(await listClaims()).toEqual([]);
    });

    test('keeps the first claim when the second is refused', async () => {
        await createClaim(farm.owner, otherStand.id);

        await postSwitch(otherStand.id).expect(409);

        expect(await listClaims()).toContainEqual(firstClaim);
    });

    test('keeps the hunter’s claim for another time', async () => {
        await postSwitch(otherStand.id, buildClaimTimes(3)).expect(201);

        expect(await listClaims()).toContainEqual(firstClaim);
    });

    test('keeps a partner’s claim for the same time', async () => {
        await createClaim(farm.owner, otherStand.id, { isSwitch: true });

        expect(await listClaims()).toContainEqual(firstClaim);
    });

    test('releases nothing more when it is repeated', async () => {
        const id = randomUUID();
        await postSwitch(otherStand.id, { id }).expect(201);
        const laterClaim = await createClaim(farm.member, farm.stand.id);

        await postSwitch(otherStand.id, { id }).expect(201);

        expect(await listClaims()).toContainEqual(laterClaim);
    });
});

describe('concurrent requests', () => {
    test('one of eight members who claim a stand at once gets it', async () => {
        const members = await sendInParallel(8, () => createMember(api, farm.property));

        const responses = await sendInParallel(8, (index) =>
            postClaim(members[index], farm.stand.id)
        );

        expect(countByStatus(responses)).toEqual({ 201: 1, 409: 7 });
        expect(await listClaims()).toHaveLength(1);
    });

    test('repeats of one claim do not conflict with each other', async () => {
        const id = randomUUID();

        const responses = await sendInParallel(8, () =>
            postClaim(farm.member, farm.stand.id, { id })
        );

        expect(countByStatus(responses)).toEqual({ 201: 8 });
        expect(await listClaims()).toMatchObject([{ id }]);
    });

    test('no claim survives the archival of its stand', async () => {
        await createHunt(farm.owner, farm.stand.id);

        await Promise.all([
            sendInParallel(6, (index) =>
                postClaim(farm.member, farm.stand.id, buildClaimTimes(3 * index))
            ),
            farm.owner.http.delete(`/stands/${farm.stand.id}`).expect(204),
        ]);

        expect(await listClaims()).toEqual([]);
    });
});

describe('an edit', () => {
    test('can overlap the claim’s own earlier time', async () => {
        const response = await putClaim(
            await createClaim(farm.member, farm.stand.id),
            buildClaimTimes(1)
        );

        expect(response.body).toMatchObject({ version: 2, ...buildClaimTimes(1) });
    });

    test('cannot move the claim to another stand', async () => {
        const claim = await createClaim(farm.member, farm.stand.id);
        const otherStand = await createStand(farm.owner, farm.property.id);

        expect((await putClaim(claim, { standId: otherStand.id })).status).toBe(400);
    });
});

test.each([
    ['The end must be after the start.', 3, 3],
    ['A sit can last at most 24 hours.', 0, 25],
    ['A sit can be claimed at most 14 days ahead.', 14 * 24, 14 * 24 + 3],
])('refuses bad times: %s', async (message, startHour, endHour) => {
    const response = await postClaim(
        farm.member,
        farm.stand.id,
        buildClaimTimes(startHour, endHour)
    );

    expect(response.body).toEqual({ statusCode: 400, message });
});

test('accepts a claim that arrives after its sit', async () => {
    expect((await postClaim(farm.member, farm.stand.id, buildClaimTimes(-48))).status).toBe(201);
});

test('refuses a claim on an archived stand', async () => {
    await createHunt(farm.owner, farm.stand.id);
    await farm.owner.http.delete(`/stands/${farm.stand.id}`).expect(204);

    expect((await postClaim(farm.member, farm.stand.id)).status).toBe(404);
});

test('deletes only the claims of a member who leaves', async () => {
    await createClaim(farm.member, farm.stand.id);
    const ownerClaim = await createClaim(farm.owner, farm.stand.id, buildClaimTimes(3));

    await removeMember(farm.member, farm.property.id, farm.member).expect(204);

    expect(await listClaims()).toEqual([ownerClaim]);
});

test('does not restore a released claim when its create is repeated', async () => {
    const { id } = await createClaim(farm.member, farm.stand.id);
    await farm.member.http.delete(`/claims/${id}`).expect(204);

    await postClaim(farm.member, farm.stand.id, { id }).expect(404);

    expect(await listClaims()).toEqual([]);
});

test('keeps a claim for a week after it ends', async () => {
    await createClaim(farm.member, farm.stand.id, buildClaimTimes(-9 * 24));
    const recentClaim = await createClaim(farm.member, farm.stand.id, buildClaimTimes(-7 * 24));

    await api.app.get(RetentionService).deleteExpiredRows();

    expect(await listClaims()).toEqual([recentClaim]);
});
