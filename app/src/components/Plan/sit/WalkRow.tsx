import type { ScoredSit } from '@leeside/core/plan';
import { MenuRow } from '../../Common';

export function WalkRow({ onPress }: { sit: ScoredSit; onPress: () => void }) {
    return <MenuRow icon="walk" title="Walk-in route" onPress={onPress} />;
}
