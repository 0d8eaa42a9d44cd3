import type { FeatureKind } from '@leeside/core/model';
import { describeWalkFailure, type WalkFailure } from '@leeside/core/route';
import { useNavigation } from '@react-navigation/native';
import { usePreferences } from '../../hooks/usePreferences';
import { useScouting } from '../../hooks/useScouting';
import type { RootNavigation } from '../../navigation/routes';
import { Button, Loading, Typography } from '../Common';
import { FEATURE_KIND_ICONS } from '../Features';

type Remedy = Extract<FeatureKind, 'parking' | 'trail'> | 'map';

const REMEDY_TITLES: Record<Remedy, string> = {
    parking: 'Draw parking',
    trail: 'Draw a trail',
    map: 'Open the map',
};

interface Explanation {
    title: string;
    message: string;
    /** The first is the main action. */
    remedies: Remedy[];
}

const FAILURES: Record<WalkFailure['status'], Omit<Explanation, 'message'>> = {
    noParking: { title: 'Where do you park?', remedies: ['parking'] },
    parkingTooFar: { title: 'Your parking is too far', remedies: ['parking'] },
    blocked: { title: 'No way through', remedies: ['trail', 'parking'] },
    standOutsideBoundary: { title: 'Off the property', remedies: ['map'] },
    standUnscouted: { title: 'Scout this ground first', remedies: ['map'] },
};

const NO_RUN: Explanation = {
    title: 'Scout this ground first',
    message: 'A route needs the lay of the land. Run scouting on the map, then come back.',
    remedies: ['map'],
};

const RUN_PENDING: Explanation = {
    title: 'Waiting for scouting',
    message: 'The route appears as soon as the scouting results reach this phone.',
    remedies: [],
};

interface NoWalkPanelProps {
    propertyId: string;
    hasAnalysis: boolean;
    /** Undefined while the walk is being planned. */
    failure: WalkFailure | undefined;
}

/** Says why there is no route, and offers the way to get one. */
export function NoWalkPanel({ propertyId, hasAnalysis, failure }: NoWalkPanelProps) {
    const navigation = useNavigation<RootNavigation>();
    const { units } = usePreferences();
    const { doneRun, isActive } = useScouting(propertyId);
    if (hasAnalysis && !failure) return <Loading message="Finding the quiet way in" />;

    const scoutingExplanation = doneRun || isActive ? RUN_PENDING : NO_RUN;
    const { title, message, remedies } = failure
        ? { ...FAILURES[failure.status], message: describeWalkFailure(failure.status, units) }
        : scoutingExplanation;

    function openRemedy(remedy: Remedy) {
        if (remedy === 'map') navigation.navigate('PropertyHome', { propertyId, screen: 'Map' });
        else navigation.navigate('FeatureEditor', { propertyId, kind: remedy });
    }

    return (
        <>
            <Typography variant="modalTitle">{title}</Typography>
            <Typography color="caption">{message}</Typography>
            {remedies.map((remedy, index) => (
                <Button
                    key={remedy}
                    title={REMEDY_TITLES[remedy]}
                    icon={remedy === 'map' ? 'map-outline' : FEATURE_KIND_ICONS[remedy]}
                    variant={index === 0 ? 'primary' : 'secondary'}
                    onPress={() => openRemedy(remedy)}
                />
            ))}
        </>
    );
}
