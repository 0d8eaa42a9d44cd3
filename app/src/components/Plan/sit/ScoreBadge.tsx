import type { AssessedSit } from '@leeside/core/plan';
import { ScoreSquare } from '../../Common';
import { getSitAppearance } from '../sit-appearance';

export function ScoreBadge({ sit }: { sit: AssessedSit }) {
    const { label, fill, color } = getSitAppearance(sit);
    return <ScoreSquare value={sit.score} caption={label} fill={fill} color={color} />;
}
