import { Avatar as ElementsAvatar } from '@rneui/themed';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { createStyles } from './style';
import { Typography } from './Typography';

function getInitials(name: string): string {
    const words = name.trim().split(/\s+/).slice(0, 2);
    return words
        .map((word) => [...word][0])
        .join('')
        .toUpperCase();
}

/** A person's initials in a ring. Decorative: display the name beside it. */
export function Avatar({ name, size = 54 }: { name: string; size?: number }) {
    const styles = useStyles(createStyles);
    return (
        <View aria-hidden style={styles.avatarRing}>
            <ElementsAvatar rounded size={size} containerStyle={styles.avatar}>
                <Typography variant="cardTitle" color="onControl" allowFontScaling={false}>
                    {getInitials(name)}
                </Typography>
            </ElementsAvatar>
        </View>
    );
}
