import type { Property } from '@leeside/core/model';
import { summarizeSits } from '@leeside/core/sit';
import { formatNumber } from '@leeside/core/units';
import { useMemo, useState } from 'react';
import { useHunts } from '../../hooks/useHunts';
import { Button, Card, FigureRow, Typography } from '../Common';
import { DeerRateChart } from './DeerRateChart';
import { SitRow } from './SitRow';

const INITIAL_SIT_COUNT = 5;
const SIT_PAGE_SIZE = 20;

/** The hunt log of a stand, and the deer per hour that it adds up to. */
export function SitHistory({ property, standId }: { property: Property; standId: string }) {
    const hunts = useHunts(property.id);
    const sits = useMemo(() => hunts.filter((hunt) => hunt.standId === standId), [hunts, standId]);
    const { totals, byWind, byScore } = useMemo(() => summarizeSits(sits), [sits]);
    const [visibleCount, setVisibleCount] = useState(INITIAL_SIT_COUNT);

    if (sits.length === 0) {
        return (
            <Card title="Hunt log">
                <Typography color="caption">
                    No sits yet. Log each one, and you will see which winds bring deer past this
                    stand.
                </Typography>
            </Card>
        );
    }
    return (
        <>
            <Card title="History">
                <FigureRow
                    figures={[
                        { label: 'Sits', value: formatNumber(totals.sitCount) },
                        { label: 'Hours', value: formatNumber(totals.hourCount, 1) },
                        { label: 'Deer', value: formatNumber(totals.deerSeen) },
                        { label: 'Per hour', value: formatNumber(totals.deerPerHour, 1) },
                    ]}
                />
                <DeerRateChart title="Deer per hour by wind" groups={byWind} />
                <DeerRateChart title="Deer per hour by score" groups={byScore} />
            </Card>
            <Card title="Hunt log">
                {sits.slice(0, visibleCount).map((sit) => (
                    <SitRow key={sit.id} property={property} sit={sit} />
                ))}
                {sits.length > visibleCount && (
                    <Button
                        variant="secondary"
                        title="Show older sits"
                        onPress={() => setVisibleCount(visibleCount + SIT_PAGE_SIZE)}
                    />
                )}
            </Card>
        </>
    );
}
