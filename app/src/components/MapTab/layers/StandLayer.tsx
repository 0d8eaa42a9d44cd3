import { getBearingDifference } from '@leeside/core/geo';
import type { Stand } from '@leeside/core/model';
import { StandDots, StandMarker } from '../../Map';

interface StandLayerProps {
    /** Each is drawn as a dot, all from one source. */
    stands: readonly Stand[];
    /** These also get a pin with their name. */
    pinnedStands: readonly Stand[];
    /** Names go on the upwind side, clear of the scent cones. */
    windFromDeg: number | null;
    onPress: (standId: string) => void;
}

export function StandLayer({ stands, pinnedStands, windFromDeg, onPress }: StandLayerProps) {
    const isNortherly = windFromDeg !== null && getBearingDifference(windFromDeg, 0) < 90;

    return (
        <>
            <StandDots stands={stands} onPress={onPress} />
            {pinnedStands.map((stand) => (
                <StandMarker
                    key={stand.id}
                    location={stand}
                    name={stand.name}
                    namePosition={isNortherly ? 'above' : 'below'}
                    onPress={() => onPress(stand.id)}
                />
            ))}
        </>
    );
}
