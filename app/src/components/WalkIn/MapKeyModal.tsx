import type { Property } from '@leeside/core/model';
import type { WalkLeg } from '@leeside/core/route';
import { formatClockTime } from '@leeside/core/time';
import { Icon, ModalCard } from '../Common';
import { FeatureBadge } from '../Features';
import { DataSources } from '../MapTab/modals/DataSources';
import { ReasonRow } from './ReasonRow';
import { RiskBadge } from './RiskBadge';
import { BADGE_SIZE } from './style';

interface MapKeyModalProps {
    property: Property;
    leg: WalkLeg;
    onClose: () => void;
}

export function MapKeyModal({ property, leg, onClose }: MapKeyModalProps) {
    const time = formatClockTime(leg.conditions.timeMs, property.timeZone);
    return (
        <ModalCard title="Wind and scent" onClose={onClose}>
            <ReasonRow
                mark={<Icon name="arrow-right-thin" size={BADGE_SIZE} />}
                text={`Arrows show the air at ${time}, after terrain and thermals.`}
            />
            <ReasonRow
                mark={<FeatureBadge kind="food" size={BADGE_SIZE} />}
                text="Green is food. Deer are likely there while the sun is down."
            />
            <ReasonRow
                mark={<FeatureBadge kind="bedding" size={BADGE_SIZE} />}
                text="Tan is bedding. Deer are likely there by day, and the route avoids it at any hour."
            />
            <ReasonRow
                mark={<RiskBadge stretchIndex={0} />}
                text="Dashed stretches are still risky. Keep moving, and keep quiet."
            />
            <DataSources property={property} />
        </ModalCard>
    );
}
