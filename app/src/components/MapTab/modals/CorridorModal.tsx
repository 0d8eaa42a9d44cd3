import type { Corridor } from '@leeside/core/terrain';
import { formatDistance } from '@leeside/core/units';
import { usePreferences } from '../../../hooks/usePreferences';
import { ModalCard, Typography } from '../../Common';

export function CorridorModal({ corridor, onClose }: { corridor: Corridor; onClose: () => void }) {
    const { units } = usePreferences();
    return (
        <ModalCard title={corridor.name} onClose={onClose}>
            <Typography variant="chip" color="caption">
                Likely travel · {formatDistance(corridor.lengthM, units)}
            </Typography>
            <Typography>{corridor.description}</Typography>
        </ModalCard>
    );
}
