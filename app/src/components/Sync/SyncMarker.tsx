import type { SyncState } from '../../services/sync/overlay';
import { Tag } from '../Common';

interface SyncMarkerProps {
    record: { syncState?: SyncState };
}

/** Marks a record that the server does not have as shown. Renders nothing for any other record. */
export function SyncMarker({ record }: SyncMarkerProps) {
    switch (record.syncState) {
        case 'pending':
            return <Tag tone="neutral" icon="cloud-upload-outline" label="Waiting to send" />;
        case 'refused':
            return <Tag tone="danger" icon="alert-circle-outline" label="Not accepted" />;
        case undefined:
            return null;
    }
}
