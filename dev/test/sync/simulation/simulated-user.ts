import { HUNT_FIELDS } from '../../../../api/test/support/records';
import { StorageWriteError } from '../../../../app/src/services/errors';
import { getParentId, type ServerRecord } from '../../../../app/src/services/sync/collections';
import type { QueuedWrite } from '../../../../app/src/services/sync/queued-write';
import {
    PROPERTY_CENTER,
    PROPERTY_FIELDS,
    STAND_FIELDS,
    TRAIL_FIELDS,
} from '../../../../app/test/support/builders';
import { TEST_PASSWORD } from '../../../../app/test/support/online';
import type { TestDevice } from '../../../../app/test/support/test-device';
import { listRefusals } from '../../support/device-actions';
import type { RealApi } from '../../support/real-api';
import { FaultyNetwork } from './faulty-network';
import { getLabel, LABEL_FIELDS, type Ledger, type SimulatedCollection } from './ledger';
import type { SeededRandom } from './random';

const WRITE_WEIGHTS = { createRecord: 33, updateRecord: 52, deleteRecord: 12, startRun: 3 };
const COLLECTION_WEIGHTS = { stands: 1, hunts: 2, features: 2 };
const EVENT_WEIGHTS = {
    none: 120,
    'signal change': 20,
    'review of refusals': 40,
    restart: 14,
    'write on a full disk': 3,
    'expired token': 2,
    'sign-out': 1,
};
/** Both users edit only the newest few records, so that they often collide. */
const CONTENDED_RECORD_COUNT = 4;

/** A hunter who makes random changes through the app's real write path. */
export class SimulatedUser {
    readonly network: FaultyNetwork;
    private readonly name: string;

    constructor(
        readonly device: TestDevice,
        private readonly api: RealApi,
        private readonly random: SeededRandom,
        private readonly ledger: Ledger
    ) {
        this.name = this.user.displayName;
        const deliverRequest: RealApi['transport'] = async (request) => {
            const response = await api.transport(request);
            ledger.recordResponse(this.name, request, response);
            return response;
        };
        this.network = new FaultyNetwork(device, deliverRequest, random, ledger);
        device.transport = this.network.transport;
    }

    get user() {
        return this.device.userData.getUser();
    }

    /** Returns false if the chosen write had no record to act on. */
    async makeRandomWrite(writeNumber: number): Promise<boolean> {
        const method = this.random.pickWeighted(WRITE_WEIGHTS);
        const collection = this.random.pickWeighted(COLLECTION_WEIGHTS);
        const isSaved = await this[method](collection, `${this.name} ${writeNumber}`);
        if (isSaved) this.ledger.countEvent(method);
        await this.network.settleDevice();
        return isSaved;
    }

    async triggerRandomEvent(): Promise<void> {
        const { device, network, user } = this;
        const credentials = { email: user.email, password: TEST_PASSWORD };
        const event = this.random.pickWeighted(EVENT_WEIGHTS);
        if (event === 'none') return;
        this.ledger.countEvent(event);
        if (event === 'signal change') network.isOffline = !network.isOffline;
        if (event === 'review of refusals') await this.resolveRefusals();
        if (event === 'restart') await device.launchApp();
        if (event === 'write on a full disk') {
            device.storage.isFull = true;
            await expect(device.writes.createRecord('properties', PROPERTY_FIELDS)).rejects.toThrow(
                StorageWriteError
            );
        }
        if (event === 'expired token') {
            await this.api.expireSessions(user.id);
            await network.settleDevice();
        }
        if (event === 'sign-out') await device.auth.signOut();
        if (event === 'expired token' || event === 'sign-out')
            await device.auth.signIn(credentials);
        await network.settleDevice();
    }

    async buyPro(): Promise<void> {
        await this.device.userData.serverActions.submitReceipt(this.api.issueReceipt(this.user.id));
        await this.network.settleDevice();
    }

    async resolveRefusals(): Promise<void> {
        for (const { id } of listRefusals(this.device)) {
            const write = listRefusals(this.device).find((refusal) => refusal.id === id);
            if (!write || (write.refusal?.statusCode === 402 && !this.user.isPro)) continue;
            await this.resolveRefusal(write);
            await this.network.settleDevice();
        }
    }

    private async resolveRefusal(write: QueuedWrite): Promise<void> {
        const { id, collection, operation, record, refusal } = write;
        const { writes } = this.device;
        const statusCode = refusal?.statusCode;
        if (statusCode === 400) return writes.updateRecord('stands', record.id, PROPERTY_CENTER);
        if (statusCode === 402 || (statusCode === 409 && this.random.pickItem([true, false]))) {
            return writes.retryWrite(id);
        }
        if (statusCode !== 404) {
            if (operation === 'create') this.ledger.recordDelete(record.id, this.name);
            else this.ledger.recordDiscard(record.id, this.name);
            return writes.discardWrite(id);
        }
        const parentId = getParentId(collection, record);
        const isOrphan =
            collection === 'hunts' &&
            !this.device.getRecords('stands').some((stand) => stand.id === parentId);
        const changes = isOrphan ? { standId: this.pickRecord('stands')?.id ?? parentId } : {};
        this.ledger.recordRestore(record.id, await writes.restoreRecord(id, changes), this.name);
    }

    private async createRecord(collection: SimulatedCollection, label: string): Promise<boolean> {
        const { writes } = this.device;
        const properties = this.device.getRecords('properties');
        let id: string;
        if (collection === 'hunts') {
            const stand = this.pickRecord('stands');
            if (!stand) return false;
            id = await writes.createRecord('hunts', {
                ...HUNT_FIELDS,
                standId: stand.id,
                notes: label,
            });
        } else if (collection === 'stands') {
            const property = properties.find(({ role }) => role === 'owner');
            if (!property) return false;
            const isOutside = this.random.pickWeighted({ inside: 9, outside: 1 }) === 'outside';
            const lat = PROPERTY_CENTER.lat + (isOutside ? 1 : 0);
            id = await writes.createRecord('stands', {
                ...STAND_FIELDS,
                propertyId: property.id,
                lat,
                name: label,
            });
        } else {
            const property = this.random.pickItem(properties);
            if (!property) return false;
            id = await writes.createRecord('features', {
                ...TRAIL_FIELDS,
                propertyId: property.id,
                name: label,
            });
        }
        this.ledger.recordSave(id, this.name, label);
        return true;
    }

    /** Also edits records that the user may not change, which the server refuses. */
    private async updateRecord(collection: SimulatedCollection, label: string): Promise<boolean> {
        const record = this.pickRecord(collection);
        if (!record) return false;
        await this.device.writes.updateRecord(collection, record.id, {
            [LABEL_FIELDS[collection]]: label,
        });
        this.ledger.recordSave(record.id, this.name, label);
        return true;
    }

    private async deleteRecord(collection: SimulatedCollection): Promise<boolean> {
        const record = this.pickRecord(collection);
        if (!record || !this.canDelete(record)) return false;
        await this.device.writes.deleteRecord(collection, record.id);
        this.ledger.recordDelete(record.id, this.name);
        return true;
    }

    /** Only with Pro, because the free count depends on when the worker fails earlier runs. */
    private async startRun(): Promise<boolean> {
        const property = this.random.pickItem(this.device.getRecords('properties'));
        if (!property || !this.user.isPro) return false;
        this.ledger.runIds.push(
            await this.device.writes.createRecord('runs', { propertyId: property.id })
        );
        return true;
    }

    private pickRecord(collection: SimulatedCollection) {
        const getWriteNumber = (record: object) => Number(getLabel(record).split(' ')[1]);
        const records = this.device
            .getRecords(collection)
            .filter((record) => !('archivedAt' in record && record.archivedAt))
            .sort((first, second) => getWriteNumber(second) - getWriteNumber(first));
        return this.random.pickItem(records.slice(0, CONTENDED_RECORD_COUNT));
    }

    private canDelete(record: ServerRecord<SimulatedCollection>): boolean {
        if ('userId' in record && record.userId === this.user.id) return true;
        const { getRecords } = this.device;
        const child =
            'standId' in record
                ? getRecords('stands').find(({ id }) => id === record.standId)
                : record;
        return getRecords('properties').some(
            ({ id, role }) => id === child?.propertyId && role === 'owner'
        );
    }
}
