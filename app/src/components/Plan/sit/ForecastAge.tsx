import type { ScoredSit } from '@leeside/core/plan';
import { getWeatherNotice } from '@leeside/core/score';
import type { ColorName } from '../../../theme';
import { Typography } from '../../Common';
import { getPlanProperty, type Plan } from '../usePlan';

interface ForecastAgeProps {
    plan: Plan;
    sit: ScoredSit;
    color: ColorName;
}

/** Renders nothing unless the forecast behind `sit` is stale. */
export function ForecastAge({ plan, sit, color }: ForecastAgeProps) {
    const { forecast } = getPlanProperty(plan, sit.stand).scorer.standScorer.inputs;
    const notice = forecast && getWeatherNotice(forecast, plan.nowMs, sit.timeZone);
    if (!notice) return null;
    return (
        <Typography variant="caption" color={color}>
            {notice}
        </Typography>
    );
}
