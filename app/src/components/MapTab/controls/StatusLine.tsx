import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { Icon, type IconName, Typography } from '../../Common';
import { createStyles } from '../style';

/** A warning that can last for days, so it takes less of the map than a `Notice`. */
export function StatusLine({ icon, message }: { icon: IconName; message: string }) {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.row}>
            <Icon name={icon} size={18} color="warning" />
            <Typography variant="chip" color="warning" style={styles.fill}>
                {message}
            </Typography>
        </View>
    );
}
