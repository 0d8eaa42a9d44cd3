import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { toTimestamp } from '@leeside/core/time';
import express from 'express';
import { ApiClient } from '../../src/api-client';
import { createStoreRouter } from '../../src/billing/store-router';
import { StoreStandIn, type Subscription, TEST_PERIOD_MS } from '../../src/billing/store-stand-in';
import { type HttpServer, startHttpServer } from '../../src/network';

const NOW_MS = Date.parse('2026-11-10T10:30:00Z');

let store: StoreStandIn;
let server: HttpServer;
let client: ApiClient;

beforeEach(async () => {
    store = new StoreStandIn(undefined, () => NOW_MS);
    server = await startHttpServer(express().use(createStoreRouter(store)));
    client = new ApiClient(server.url);
});

afterEach(() => server.close());

function buyProduct(userId: string, productId = 'pro.yearly'): Promise<Subscription> {
    return client.post(`/users/${userId}/purchases/${productId}`);
}

test("a purchase's receipt grants its buyer the test period", async () => {
    const { receipt } = await buyProduct('dale');
    expect(await store.verifyReceipt(receipt)).toMatchObject({
        userId: 'dale',
        status: 'active',
        expiresAt: toTimestamp(NOW_MS + TEST_PERIOD_MS),
    });
});

test('a receipt that the store did not issue is not verified', async () => {
    await buyProduct('dale');
    expect(await store.verifyReceipt('unknown')).toBeNull();
});

test('an unknown product is refused', async () => {
    await expect(buyProduct('dale', 'pro.forever')).rejects.toThrow('not on sale');
});

test("one user's refusal leaves other users able to buy", async () => {
    await client.post('/users/dale/refuse');
    await expect(buyProduct('dale')).rejects.toThrow('declined');
    await expect(buyProduct('mel')).resolves.toMatchObject({ status: 'active' });
});

test('accepting ends a refusal for every user', async () => {
    await client.post('/users/dale/refuse');
    await client.post('/accept');
    await expect(buyProduct('dale')).resolves.toMatchObject({ status: 'active' });
});

test('an earlier receipt reports an expiry', async () => {
    const { receipt } = await buyProduct('dale');
    await client.post('/expire');
    expect(await store.verifyReceipt(receipt)).toMatchObject({
        status: 'expired',
        expiresAt: toTimestamp(NOW_MS),
    });
});

test('a renewal extends the same transaction', async () => {
    const { originalTransactionId } = await buyProduct('dale');
    await client.post('/renew');
    expect(store.findSubscription('dale')).toMatchObject({
        originalTransactionId,
        expiresAt: toTimestamp(NOW_MS + 2 * TEST_PERIOD_MS),
    });
});

test('a subscription in a file survives a restart', () => {
    const directory = mkdtempSync(path.join(tmpdir(), 'leeside-store-'));
    try {
        const filePath = path.join(directory, 'store.json');
        const subscription = new StoreStandIn(filePath).buyProduct('dale', 'pro.monthly');
        expect(new StoreStandIn(filePath).findSubscription('dale')).toEqual(subscription);
    } finally {
        rmSync(directory, { recursive: true });
    }
});
