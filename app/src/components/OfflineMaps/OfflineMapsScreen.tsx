import { formatDistance } from '@leeside/core/units';
import { usePreferences } from '../../hooks/usePreferences';
import { TILE_MARGIN_M } from '../../services/tiles/tile-pyramid';
import { EmptyState, Loading, Screen, Typography } from '../Common';
import { OfflineSummary } from './OfflineSummary';
import { PropertyDownloadsCard } from './PropertyDownloadsCard';
import { useDownloads } from './useDownloads';

function DownloadList() {
    const entries = useDownloads();
    const { units } = usePreferences();
    if (!entries) return <Loading message="Checking what is saved…" />;
    if (entries.length === 0) {
        return (
            <EmptyState
                icon="download"
                title="Nothing to save yet"
                message="Draw or join a property. Its map, scouting and weather then save by themselves."
            />
        );
    }
    const margin = units === 'metric' ? formatDistance(TILE_MARGIN_M, units) : 'half a mile';
    return (
        <>
            <OfflineSummary items={entries.flatMap((entry) => entry.downloads)} />
            {entries.map((entry) => (
                <PropertyDownloadsCard key={entry.property.id} {...entry} />
            ))}
            <Typography variant="caption" align="center">
                All of this saves by itself while Leeside is open and has signal. Maps reach{' '}
                {margin} past each boundary. Signing out removes them.
            </Typography>
        </>
    );
}

export function OfflineMapsScreen() {
    return (
        <Screen showBack title="Offline maps">
            <DownloadList />
        </Screen>
    );
}
