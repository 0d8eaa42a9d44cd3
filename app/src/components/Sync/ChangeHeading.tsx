import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Icon, Typography, type IconName } from '../Common';
import { createStyles } from './style';

export interface ChangeHeadingProps {
    icon: IconName;
    title: string;
    caption?: string;
}

export function ChangeHeading({ icon, title, caption }: ChangeHeadingProps) {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.changeHeading}>
            <Icon name={icon} size={28} />
            <View style={styles.changeTitle}>
                <Typography variant="cardTitle">{title}</Typography>
                {caption && <Typography variant="caption">{caption}</Typography>}
            </View>
        </View>
    );
}
