import { computeGrossScore, computeGrossScoreParts } from '@leeside/core/antler';
import { formatEighths } from '@leeside/core/vault';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { useStyles } from '../../theme';
import { Card, FigureRow, Notice, Typography } from '../Common';
import { createStyles } from './style';
import { toMeasurements, type TapeFormValues } from './tape-form-values';

function useLiveRack() {
    const { units } = usePreferences();
    return useWatch({ compute: (values: TapeFormValues) => toMeasurements(values, units) });
}

export function LiveGrossScore() {
    const styles = useStyles(createStyles);
    const grossScore = computeGrossScore(useLiveRack());
    return (
        <View accessible style={styles.fill}>
            <Typography variant="caption">Gross score</Typography>
            <Typography variant="number">{formatEighths(grossScore)}″</Typography>
        </View>
    );
}

export function LiveScoreParts() {
    const rack = useLiveRack();
    const { spreadCredit, beams, tines, mass } = computeGrossScoreParts(rack);
    const parts = { Spread: spreadCredit, Beams: beams, Tines: tines, Mass: mass };
    const figures = Object.entries(parts).map(([label, inches]) => ({
        label,
        value: formatEighths(inches),
    }));
    return (
        <Card title="How it adds up">
            <FigureRow figures={figures.slice(0, 2)} />
            <FigureRow figures={figures.slice(2)} />
            {beams > 0 && spreadCredit < rack.insideSpread && (
                <Notice
                    tone="info"
                    message="Spread counts only up to the length of the longer beam."
                />
            )}
            <Typography variant="caption">
                A gross score in inches, in the style of Boone & Crockett, with no deductions. It is
                not an official score.
            </Typography>
        </Card>
    );
}
