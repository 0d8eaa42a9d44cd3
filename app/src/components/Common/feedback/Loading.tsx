import { ActivityIndicator, View } from 'react-native';
import { usePalette, useStyles } from '../../../theme';
import { Typography } from '../content/Typography';
import { createStyles } from './style';

export function Loading({ message }: { message: string }) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    return (
        <View accessible role="progressbar" aria-label={message} style={styles.centered}>
            <ActivityIndicator aria-hidden size="large" color={palette.selection} />
            <Typography color="caption" align="center">
                {message}
            </Typography>
        </View>
    );
}
