import type { DeviceStorage } from '../../storage/device-storage';
import type { AppStore } from '../../store/store';
import type { ApiClient } from '../http.service';
import type { Clock } from '../platform';

/** The dependencies of one signed-in user's services. */
export interface ServiceContext {
    userId: string;
    store: AppStore;
    callApi: ApiClient;
    /** Scoped to the user and the service. */
    storage: DeviceStorage;
    clock: Clock;
    createId: () => string;
}
