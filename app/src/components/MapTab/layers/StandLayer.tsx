import type { Stand } from '@leeside/core/model';
import { memo } from 'react';
import { StandDots, StandMarker } from '../../Map';

interface StandLayerProps {
    /** Each is drawn as a dot, all from one source. */
    stands: readonly Stand[];
    /** These also get a pin with their name. */
    pinnedStands: readonly Stand[];
    namePosition: 'above' | 'below';
    onPress: (standId: string) => void;
}

export const StandLayer = memo(function StandLayer({
    stands,
    pinnedStands,
    namePosition,
    onPress,
}: StandLayerProps) {
    return (
        <>
            <StandDots stands={stands} onPress={onPress} />
            {pinnedStands.map((stand) => (
                <StandMarker
                    key={stand.id}
                    location={stand}
                    name={stand.name}
                    namePosition={namePosition}
                    onPress={() => onPress(stand.id)}
                />
            ))}
        </>
    );
});
