import type { Property, Stand } from '@leeside/core/model';
import { computeOutlook, PEAK_RUT_BOOST } from '@leeside/core/outlook';
import { formatSeasonYears, type RutSeason } from '@leeside/core/rut';
import type { LocalDate } from '@leeside/core/time';
import { useCallback, useState } from 'react';
import { useIncrementalResult } from '../../hooks/useIncrementalResult';
import { useStandScorer } from '../../hooks/useStandScorer';
import { useStyles } from '../../theme';
import { Card, ChipGroup, Loading, Typography } from '../Common';
import { ScoreNotices } from '../Stands/ScoreNotices';
import { useScoreNotices } from '../Stands/useScoreNotices';
import { OutlookPanel } from './OutlookPanel';
import { getScoreRange } from './score-range';
import { createStyles } from './style';

interface OutlookSectionProps {
    property: Property;
    /** At least one. */
    stands: readonly Stand[];
    /** The seasons to choose from. The first is selected initially. */
    seasons: readonly RutSeason[];
    today: LocalDate;
}

export function OutlookSection({ property, stands, seasons, today }: OutlookSectionProps) {
    const styles = useStyles(createStyles);
    const scorer = useStandScorer(property);
    const notices = useScoreNotices(property);
    const [selectedYear, setSelectedYear] = useState<number>();
    const season = seasons.find(({ year }) => year === selectedYear) ?? seasons[0];
    const weeks = useIncrementalResult(
        useCallback(
            () => computeOutlook({ scorer, stands, season, today }),
            [scorer, stands, season, today]
        )
    );
    const { forecast } = scorer.inputs;

    return (
        <>
            {seasons.length > 1 && (
                <ChipGroup
                    hideLabel
                    label="Season"
                    options={seasons.map((item) => ({
                        value: item.year,
                        label: formatSeasonYears(item),
                    }))}
                    value={season.year}
                    onChange={setSelectedYear}
                />
            )}
            {weeks ? (
                <OutlookPanel weeks={weeks} today={today} />
            ) : (
                <Card style={styles.outlookPlaceholder}>
                    <Loading message="Scoring the season" />
                </Card>
            )}
            <Typography variant="caption">
                Each bar is your best stand’s daily peak in fair weather, averaged over all 16
                winds, plus {PEAK_RUT_BOOST} in peak rut.
                {weeks && ` Bars start at ${getScoreRange(weeks).minScore}.`} Check your state’s
                season dates.
                {forecast && ` Weather: ${forecast.source}.`}
            </Typography>
            {notices.length > 0 && <ScoreNotices notices={notices} />}
        </>
    );
}
