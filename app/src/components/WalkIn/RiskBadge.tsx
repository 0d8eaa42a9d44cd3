import { Text, View } from 'react-native';
import { useStyles } from '../../theme';
import { createStyles } from './style';

/** Ties a risky stretch on the map to its sentence in the card. */
export function RiskBadge({ stretchIndex }: { stretchIndex: number }) {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.riskBadge}>
            <Text allowFontScaling={false} style={styles.riskNumber}>
                {stretchIndex + 1}
            </Text>
        </View>
    );
}
