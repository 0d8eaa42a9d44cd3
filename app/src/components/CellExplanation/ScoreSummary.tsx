import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Typography } from '../Common';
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
                <View
                    accessible
                    role="img"
                    aria-label={`Score ${score} of 100`}
                    style={styles.scoreSquare}
                >
                    <Typography variant="number" color="onControl">
                        {score}
                    </Typography>
                    <Typography variant="caption" color="onControl">
                        of 100
                    </Typography>
                </View>
            )}
            <View style={styles.fill}>
                <Typography variant="label">{summary}</Typography>
                <Typography variant="caption">{caption}</Typography>
            </View>
        </View>
    );
}
