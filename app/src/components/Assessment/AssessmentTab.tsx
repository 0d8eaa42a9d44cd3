import { hasPermission } from '@leeside/core/access';
import type { Property } from '@leeside/core/model';
import { createRutSeason, findRutSeason, resolveRutTiming } from '@leeside/core/rut';
import { getLocalDate } from '@leeside/core/time';
import { memo, useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { useStands } from '../../hooks/useStands';
import { Card, Deferred, Screen, SectionTitle, Typography } from '../Common';
import { AddStandButton } from '../Stands/AddStandButton';
import { CorridorList } from './CorridorList';
import { OutlookSection } from './OutlookSection';
import { RutCard } from './RutCard';
import { WindCoverageCard } from './WindCoverageCard';

export const AssessmentTab = memo(function AssessmentTab({ property }: { property: Property }) {
    const stands = useStands(property.id);
    const today = getLocalDate(useNow(), property.timeZone);
    const timing = useMemo(() => resolveRutTiming(property), [property]);
    const seasons = useMemo(() => {
        const season = findRutSeason(timing, today);
        const isPeakOver = today > season.phases.peak.end;
        return isPeakOver ? [season, createRutSeason(timing, season.year + 1)] : [season];
    }, [timing, today]);

    const canAddStands = hasPermission(property.role, 'manage');
    const addStandButton = canAddStands && <AddStandButton propertyId={property.id} />;

    return (
        <Screen>
            <RutCard property={property} timing={timing} season={seasons[0]} today={today} />

            <Deferred>
                <SectionTitle>Season outlook</SectionTitle>
                {stands.length > 0 ? (
                    <>
                        <OutlookSection
                            property={property}
                            stands={stands}
                            seasons={seasons}
                            today={today}
                        />
                        <SectionTitle>Wind coverage</SectionTitle>
                        <WindCoverageCard stands={stands} gapAction={addStandButton} />
                    </>
                ) : (
                    <Card title="No stands to score">
                        <Typography color="caption">
                            {canAddStands
                                ? 'Add a stand to see'
                                : 'Once the owner adds a stand, you see'}{' '}
                            the best weeks of the season and the winds that have no stand.
                        </Typography>
                        {addStandButton}
                    </Card>
                )}

                <SectionTitle>Corridors</SectionTitle>
                <CorridorList propertyId={property.id} />
            </Deferred>
        </Screen>
    );
});
