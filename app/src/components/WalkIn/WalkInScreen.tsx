import { useProperty } from '../../hooks/useProperty';
import { useStand } from '../../hooks/useStand';
import type { RootScreenProps } from '../../navigation/routes';
import { MissingRecordScreen } from '../Common';
import { WalkIn } from './WalkIn';

export function WalkInScreen({ route: { params } }: RootScreenProps<'WalkIn'>) {
    const stand = useStand(params.standId);
    const property = useProperty(stand?.propertyId);
    if (!stand || !property) return <MissingRecordScreen noun="stand" />;
    return <WalkIn property={property} stand={stand} interval={params.interval} />;
}
