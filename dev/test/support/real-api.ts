import { DAY_MS, toTimestamp } from '@leeside/core/time';
import type { ReceiptVerifier } from '../../../api/src/entitlement/receipt-verifier';
import { startTestApi } from '../../../api/test/support/test-api';
import { createAxiosTransport } from '../../../app/src/services/http-transport.service';
import { startHttpServer } from '../../src/network';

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
    const provider = await startHttpServer((_request, response) => response.writeHead(404).end());
    const api = await startTestApi({
        receiptVerifier,
        environment: {
            WEATHER_URL: provider.url,
            ELEVATION_URL: provider.url,
            CANOPY_URL: provider.url,
            LAND_COVER_URL: provider.url,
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
            await provider.close();
        },
    };
}
