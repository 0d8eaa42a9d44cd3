import { expandBounds, getBounds, getVertices } from '@leeside/core/geo';
import type { LineString, Polygon } from '@leeside/core/model';
import type { Corridor } from '@leeside/core/terrain';
import {
    type NavigationProp,
    type RouteProp,
    useFocusEffect,
    useNavigation,
    useRoute,
} from '@react-navigation/native';
import { type RefObject, useCallback, useMemo, useState } from 'react';
import type { MapFocus, PropertyTabParamList } from '../../navigation/routes';
import type { LocalRecord } from '../../services/sync/overlay';
import type { MapHandle } from '../Map';

/** The ground that is framed around a focused shape. */
const FOCUS_MARGIN_M = 120;

export type MapSelection = { name: string; geometry: LineString | Polygon } & (
    | { feature: LocalRecord<'features'>; corridor?: undefined }
    | { corridor: Corridor; feature?: undefined }
);

interface MapSelectionOptions {
    features: LocalRecord<'features'>[];
    corridors: Corridor[] | undefined;
    mapRef: RefObject<MapHandle | null>;
}

function resolveFocus(
    focus: MapFocus | undefined,
    { features, corridors }: Omit<MapSelectionOptions, 'mapRef'>
): MapSelection | undefined {
    if (!focus) return undefined;
    if ('featureId' in focus) {
        const feature = features.find(({ id }) => id === focus.featureId);
        return feature && { name: feature.name, geometry: feature.geometry, feature };
    }
    const corridor = corridors?.find(({ rank }) => rank === focus.corridorRank);
    if (!corridor) return undefined;
    const geometry: LineString = { type: 'LineString', coordinates: corridor.path };
    return { name: corridor.title, geometry, corridor };
}

/** The trail, zone or corridor that was tapped, or that the route's `focus` asks to be framed. */
export function useMapSelection({ features, corridors, mapRef }: MapSelectionOptions) {
    const navigation = useNavigation<NavigationProp<PropertyTabParamList, 'Map'>>();
    const requestedFocus = useRoute<RouteProp<PropertyTabParamList, 'Map'>>().params?.focus;
    const [focus, setFocus] = useState<MapFocus>();

    // The request stays in the route until its shape has been read from disk.
    useFocusEffect(
        useCallback(() => {
            const requested = resolveFocus(requestedFocus, { features, corridors });
            if (!requested) return;
            const bounds = getBounds(getVertices(requested.geometry));
            mapRef.current?.fitBounds(expandBounds(bounds, FOCUS_MARGIN_M));
            setFocus(requestedFocus);
            navigation.setParams({ focus: undefined });
        }, [requestedFocus, features, corridors, mapRef, navigation])
    );

    const selection = useMemo(
        () => resolveFocus(focus, { features, corridors }),
        [focus, features, corridors]
    );
    return { selection, setFocus };
}
