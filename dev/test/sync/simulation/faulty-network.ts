import type { HttpRequest, Transport } from '../../../../app/src/services/http.service';
import type { TestDevice } from '../../../../app/test/support/test-device';
import type { Ledger } from './ledger';
import type { SeededRandom } from './random';

const FAULT_WEIGHTS = {
    delivered: 82,
    'dropped request': 5,
    'lost response': 6,
    'late request': 2,
    'captive portal': 1,
    'crash before the response': 2,
    'disk full after the response': 2,
};

/** One device's link to the API. It injects faults into writes and snapshot requests. */
export class FaultyNetwork {
    isOffline = false;
    hasFaults = true;
    private hasCrashed = false;
    private readonly lateRequests: HttpRequest[] = [];

    constructor(
        private readonly device: TestDevice,
        private readonly deliverRequest: Transport,
        private readonly random: SeededRandom,
        private readonly ledger: Ledger
    ) {}

    readonly transport: Transport = async (request) => {
        // Forecasts load beside the sync loop, so drawing faults for them would unseed the run.
        if (request.path.endsWith('/weather')) throw new Error('Not simulated');
        const isSyncRequest = request.path === '/sync' || request.headers?.['Idempotency-Key'];
        if (!isSyncRequest || !this.hasFaults) return this.deliverRequest(request);
        if (this.isOffline) throw new Error('Offline');

        const fault = this.random.pickWeighted(FAULT_WEIGHTS);
        this.ledger.countEvent(fault);
        if (fault === 'captive portal') return { status: 200, body: '<html>Log in</html>' };
        if (fault === 'late request') this.lateRequests.push(request);
        if (fault === 'dropped request' || fault === 'late request') throw new Error(fault);

        const response = await this.deliverRequest(request);
        if (fault === 'lost response') throw new Error(fault);
        if (fault === 'disk full after the response') this.device.storage.isFull = true;
        if (fault === 'crash before the response') {
            this.device.userData.close();
            this.hasCrashed = true;
        }
        return response;
    };

    /** Waits for the sync in progress, then frees the disk and restarts a crashed app. */
    async settleDevice(): Promise<void> {
        const earlierRequests = this.lateRequests.splice(0);
        await this.device.syncNow();
        for (const request of earlierRequests) await this.deliverRequest(request);
        this.device.storage.isFull = false;
        if (this.hasCrashed) await this.device.launchApp();
        this.hasCrashed = false;
    }
}
