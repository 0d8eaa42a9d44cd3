import { listScoredYears, type ScoredYear } from '@leeside/core/vault';
import { Card, ChipGroup, Typography } from '../Common';
import type { LocalYear } from '../Vault';
import { GrowthChart } from './GrowthChart';

interface GrowthCardProps {
    timeline: LocalYear[];
    selectedYear: number;
    onSelect: (year: number) => void;
}

function describeGrowth(scoredYears: ScoredYear[]): string {
    if (scoredYears.length === 0) return 'Score a photo from each year to chart his growth.';
    if (scoredYears.length === 1) return 'Score another year to see how he has grown.';
    const [previous, latest] = scoredYears.slice(-2);
    const change = Math.round(latest.score.inches) - Math.round(previous.score.inches);
    if (change === 0) return `About the same in ${latest.year} as in ${previous.year}.`;
    const direction = change > 0 ? 'Up' : 'Down';
    return `${direction} about ${Math.abs(change)}″ from ${previous.year} to ${latest.year}.`;
}

export function GrowthCard({ timeline, selectedYear, onSelect }: GrowthCardProps) {
    const oldestYearsFirst = [...timeline].reverse();
    const scoredYears = listScoredYears(oldestYearsFirst);
    return (
        <Card title="Growth timeline">
            <ChipGroup
                hideLabel
                label="Year"
                options={oldestYearsFirst.map(({ year }) => ({ value: year, label: String(year) }))}
                value={selectedYear}
                onChange={onSelect}
            />
            {scoredYears.length > 0 && (
                <GrowthChart
                    scoredYears={scoredYears}
                    selectedYear={selectedYear}
                    onSelect={onSelect}
                />
            )}
            <Typography color="caption">{describeGrowth(scoredYears)}</Typography>
        </Card>
    );
}
