import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Emblem } from '../Artwork';
import { Typography } from '../Common';
import { createStyles } from './style';

export function Brand() {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.brand}>
            <Emblem size={72} />
            <View style={styles.brandText}>
                <Typography variant="pageTitle" color="heading">
                    Leeside
                </Typography>
                <Typography variant="chip" color="heading">
                    Which stand, what hour, and why.
                </Typography>
            </View>
        </View>
    );
}
