import { type AssessedSit, explainRunnerUp, recommendSit } from '@leeside/core/plan';
import { findWeatherHour } from '@leeside/core/score';
import { HOUR_MS } from '@leeside/core/time';
import { useMemo } from 'react';
import { usePreferences } from '../../../hooks/usePreferences';
import { Card, RowCard, Typography } from '../../Common';
import { getSitAppearance } from '../sit-appearance';
import { ScoreBadge } from '../sit/ScoreBadge';
import { getPlanProperty, type Plan } from '../usePlan';
import { AnswerCard } from './AnswerCard';
import { NoForecastCard } from './NoForecastCard';
import { StayOutCard } from './StayOutCard';

interface AnswerProps {
    plan: Plan;
    onOpenSit: (sit: AssessedSit) => void;
}

export function Answer({ plan, onOpenSit }: AnswerProps) {
    const { units } = usePreferences();
    const recommendation = useMemo(() => recommendSit(plan), [plan]);
    const hasForecast = plan.scorers.some(({ standScorer }) =>
        findWeatherHour(standScorer.inputs.forecast, plan.nowMs + HOUR_MS)
    );

    if (!hasForecast) return <NoForecastCard />;
    if (!recommendation) {
        return (
            <Card title="No legal light this week">
                <Typography>The sun stays down. Check back once it rises again.</Typography>
            </Card>
        );
    }

    if (recommendation.verdict === 'stayOut') {
        const { closestSit, nextSit } = recommendation;
        return (
            <>
                <StayOutCard plan={plan} closestSit={closestSit} />
                <Typography variant="sectionTitle">Next good sit</Typography>
                {nextSit ? (
                    <AnswerCard
                        compact
                        plan={plan}
                        sit={nextSit}
                        onPress={() => onOpenSit(nextSit)}
                    />
                ) : (
                    <Card title="None in this forecast">
                        <Typography>
                            Check back as it changes. A property’s Assessment tab shows which winds
                            need another stand.
                        </Typography>
                    </Card>
                )}
            </>
        );
    }

    const { sit, runnerUp } = recommendation;
    return (
        <>
            <AnswerCard plan={plan} sit={sit} onPress={() => onOpenSit(sit)} />
            {runnerUp && (
                <>
                    <Typography variant="sectionTitle">
                        {runnerUp.rating === 'excluded' ? 'No second choice' : 'Runner-up'}
                    </Typography>
                    <RowCard
                        square={<ScoreBadge sit={runnerUp} />}
                        squareColor={getSitAppearance(runnerUp).fill}
                        title={runnerUp.stand.name}
                        subtitle={explainRunnerUp(sit, runnerUp, units)}
                        onPress={() => onOpenSit(runnerUp)}
                    >
                        {runnerUp.stand.propertyId !== sit.stand.propertyId && (
                            <Typography variant="caption">
                                On {getPlanProperty(plan, runnerUp.stand).property.name}
                            </Typography>
                        )}
                    </RowCard>
                </>
            )}
        </>
    );
}
