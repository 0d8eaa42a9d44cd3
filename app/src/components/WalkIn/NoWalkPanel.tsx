import { hasPermission } from '@leeside/core/access';
import type { FeatureKind, Property } from '@leeside/core/model';
import { describeWalkFailure, type WalkFailure } from '@leeside/core/route';
import { useNavigation } from '@react-navigation/native';
import { usePreferences } from '../../hooks/usePreferences';
import { useScouting } from '../../hooks/useScouting';
import type { RootNavigation } from '../../navigation/routes';
import { Button, type ButtonProps, Loading, Typography } from '../Common';
import { FEATURE_KIND_ICONS } from '../Features';

type Remedy = Extract<FeatureKind, 'parking' | 'trail'> | 'map' | 'stand';

const REMEDY_BUTTONS: Record<Remedy, Pick<ButtonProps, 'title' | 'icon'>> = {
    parking: { title: 'Draw parking', icon: FEATURE_KIND_ICONS.parking },
    trail: { title: 'Draw a trail', icon: FEATURE_KIND_ICONS.trail },
    map: { title: 'Open the map', icon: 'map-outline' },
    stand: { title: 'Move the stand', icon: 'ladder' },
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
    standOutsideBoundary: { title: 'Off the property', remedies: ['stand'] },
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

const STAND_OUTSIDE_FOR_MEMBER: Explanation = {
    title: FAILURES.standOutsideBoundary.title,
    message: 'This stand is outside the boundary. Ask the owner to move it.',
    remedies: [],
};

interface NoWalkPanelProps {
    property: Property;
    standId: string;
    hasAnalysis: boolean;
    /** Undefined while the walk is being planned. */
    failure: WalkFailure | undefined;
}

/** Says why there is no route, and offers the way to get one. */
export function NoWalkPanel({ property, standId, hasAnalysis, failure }: NoWalkPanelProps) {
    const { id: propertyId, role } = property;
    const navigation = useNavigation<RootNavigation>();
    const { units } = usePreferences();
    const { doneRun, isActive } = useScouting(propertyId);
    if (hasAnalysis && !failure) return <Loading message="Finding the quiet way in" />;

    function getExplanation(): Explanation {
        if (!failure) return doneRun || isActive ? RUN_PENDING : NO_RUN;
        const { status } = failure;
        if (status === 'standOutsideBoundary' && !hasPermission(role, 'manage')) {
            return STAND_OUTSIDE_FOR_MEMBER;
        }
        return { ...FAILURES[status], message: describeWalkFailure(status, units) };
    }

    function openRemedy(remedy: Remedy) {
        if (remedy === 'map') navigation.navigate('PropertyHome', { propertyId, screen: 'Map' });
        else if (remedy === 'stand') navigation.navigate('StandEditor', { propertyId, standId });
        else navigation.navigate('FeatureEditor', { propertyId, kind: remedy });
    }

    const { title, message, remedies } = getExplanation();
    return (
        <>
            <Typography variant="modalTitle">{title}</Typography>
            <Typography color="caption">{message}</Typography>
            {remedies.map((remedy, index) => (
                <Button
                    key={remedy}
                    {...REMEDY_BUTTONS[remedy]}
                    variant={index === 0 ? 'primary' : 'secondary'}
                    onPress={() => openRemedy(remedy)}
                />
            ))}
        </>
    );
}
