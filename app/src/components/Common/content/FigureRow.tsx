import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { CompactText } from './CompactText';
import { Icon, type IconName } from './Icon';
import { createStyles } from './style';
import { Typography } from './Typography';

export interface Figure {
    value: string;
    label: string;
    icon?: IconName;
}

/** Equal columns, each with a value over its label. */
export function FigureRow({ figures }: { figures: readonly Figure[] }) {
    const styles = useStyles(createStyles);
    return (
        <CompactText>
            <View style={styles.figureRow}>
                {figures.map(({ value, label, icon }) => (
                    <View key={label} accessible style={styles.figure}>
                        {icon && <Icon name={icon} color="selection" />}
                        <Typography variant="cardTitle" align="center">
                            {value}
                        </Typography>
                        <Typography variant="caption" align="center">
                            {label}
                        </Typography>
                    </View>
                ))}
            </View>
        </CompactText>
    );
}
