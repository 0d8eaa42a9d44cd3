import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Icon } from '../Common';
import { NamedMarker, type NamedMarkerProps } from './NamedMarker';
import { createStyles } from './style';

export function StandMarker(props: Omit<NamedMarkerProps, 'accessibilityLabel' | 'children'>) {
    const styles = useStyles(createStyles);
    return (
        <NamedMarker {...props} accessibilityLabel={props.name ? `Stand: ${props.name}` : 'Stand'}>
            <View style={styles.standPin}>
                <Icon name="ladder" size={18} color="onControl" />
            </View>
        </NamedMarker>
    );
}
