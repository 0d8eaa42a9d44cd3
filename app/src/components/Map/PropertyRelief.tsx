import { useTerrainAnalysis } from '../../hooks/useTerrainAnalysis';
import { ReliefLayer } from './ReliefLayer';

/** The relief of a scouted property, for a map that has no other use for its analysis. */
export function PropertyRelief({ propertyId }: { propertyId: string | undefined }) {
    const analysis = useTerrainAnalysis(propertyId);
    return analysis ? <ReliefLayer analysis={analysis} /> : null;
}
