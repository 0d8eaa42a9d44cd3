import { toLatLon } from '@leeside/core/geo';
import type { Stand } from '@leeside/core/model';
import type { Walk } from '@leeside/core/route';
import { FeatureBadge } from '../Features';
import { NamedMarker, StandMarker } from '../Map';

const PARKING_PIN_SIZE = 32;

/** The stand and the truck, with each name on the side that faces away from the other. */
export function EndpointMarkers({ stand, walk }: { stand: Stand; walk: Walk | undefined }) {
    if (!walk) return <StandMarker location={stand} name={stand.name} />;

    const truck = toLatLon(walk.wayIn.path[0]);
    const isStandNorth = stand.lat > truck.lat;
    return (
        <>
            <NamedMarker
                location={truck}
                name={walk.parking.name}
                namePosition={isStandNorth ? 'below' : 'above'}
                accessibilityLabel={`Parking: ${walk.parking.name}`}
            >
                <FeatureBadge kind="parking" size={PARKING_PIN_SIZE} />
            </NamedMarker>
            <StandMarker
                location={stand}
                name={stand.name}
                namePosition={isStandNorth ? 'above' : 'below'}
            />
        </>
    );
}
