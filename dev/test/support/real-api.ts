import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { DAY_MS, toTimestamp } from '@leeside/core/time';
import type { ReceiptVerifier } from '../../../api/src/entitlement/receipt-verifier';
import { startTestApi } from '../../../api/test/support/test-api';
import { createAxiosTransport } from '../../../app/src/services/http-transport.service';

const RECEIPT_PREFIX = 'receipt-for-';

const receiptVerifier: ReceiptVerifier = {
    verifyReceipt: async (receipt) =>
        receipt.startsWith(RECEIPT_PREFIX)
            ? {
                  userId: receipt.slice(RECEIPT_PREFIX.length),
                  productId: 'pro.yearly',
                  originalTransactionId: receipt,
                  expiresAt: toTimestamp(Date.now() + DAY_MS),
                  status: 'active',
              }
            : null,
};

export type RealApi = Awaited<ReturnType<typeof startRealApi>>;

/** Starts the API on PostgreSQL, with the app's own transport. Its data providers have no data. */
export async function startRealApi() {
    const provider = createServer((_request, response) => response.writeHead(404).end());
    await once(provider.listen(0, '127.0.0.1').unref(), 'listening');
    const providerUrl = `http://127.0.0.1:${(provider.address() as AddressInfo).port}`;
    const api = await startTestApi({
        receiptVerifier,
        environment: {
            WEATHER_URL: providerUrl,
            ELEVATION_URL: providerUrl,
            CANOPY_URL: providerUrl,
            LAND_COVER_URL: providerUrl,
            LOG_LEVEL: 'silent',
        },
    });
    return {
        transport: createAxiosTransport(api.url),
        dataSource: api.dataSource,
        issueReceipt: (userId: string) => RECEIPT_PREFIX + userId,
        async expireSessions(userId: string) {
            await api.dataSource.query('DELETE FROM sessions WHERE "userId" = $1', [userId]);
        },
        async stop() {
            await api.stop();
            provider.close();
        },
    };
}
