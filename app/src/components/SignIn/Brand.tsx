import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Emblem } from '../Artwork';
import { Typography } from '../Common';
import { createStyles } from './style';

/** The logo. Its text keeps its size, so that it stays clear of the artwork below it. */
export function Brand() {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.brand}>
            <Emblem size={72} />
            <View style={styles.brandText}>
                <Typography variant="pageTitle" color="heading" allowFontScaling={false}>
                    Leeside
                </Typography>
                <Typography variant="chip" color="heading" allowFontScaling={false}>
                    Which stand, what hour, and why.
                </Typography>
            </View>
        </View>
    );
}
