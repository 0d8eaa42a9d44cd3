import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Card, Icon, Typography, type IconName } from '../Common';
import { createStyles } from './style';

const TIPS: { icon: IconName; text: string }[] = [
    { icon: 'crop-free', text: 'The whole rack, the ears and the nose' },
    { icon: 'magnify-plus-outline', text: 'Close and sharp enough to count tines' },
    { icon: 'weather-night', text: 'Daylight or infrared, clear of brush' },
];

export function PhotoTips() {
    const styles = useStyles(createStyles);
    return (
        <Card title="What makes a good photo">
            {TIPS.map(({ icon, text }) => (
                <View key={icon} style={styles.row}>
                    <Icon name={icon} color="selection" />
                    <Typography style={styles.fill}>{text}</Typography>
                </View>
            ))}
        </Card>
    );
}
