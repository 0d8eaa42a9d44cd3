import { View } from 'react-native';
import { useStyles } from '../../theme';
import { ScoreSquare, Typography } from '../Common';
import { createStyles } from './style';

interface ScoreSummaryProps {
    score: number | null;
    summary: string;
    caption: string;
}

export function ScoreSummary({ score, summary, caption }: ScoreSummaryProps) {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.summary}>
            {score !== null && (
                <View accessible role="img" aria-label={`Score ${score} of 100`}>
                    <ScoreSquare value={score} caption="of 100" fill="control" />
                </View>
            )}
            <View style={styles.fill}>
                <Typography variant="label">{summary}</Typography>
                <Typography variant="caption">{caption}</Typography>
            </View>
        </View>
    );
}
