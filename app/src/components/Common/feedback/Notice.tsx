import { View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette, useStyles } from '../../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Typography } from '../content/Typography';
import { Touchable } from '../controls/Touchable';
import { createStyles } from './style';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
    info: { fill: 'infoFill', color: 'heading', defaultIcon: 'information-outline' },
    warning: { fill: 'warningFill', color: 'warning', defaultIcon: 'alert-outline' },
    error: { fill: 'dangerFill', color: 'danger', defaultIcon: 'alert-circle-outline' },
} as const;

interface NoticeProps {
    message: string;
    /** Screen readers announce an `error` at once. */
    tone?: keyof typeof TONES;
    icon?: IconName;
    action?: { title: string; onPress: () => void };
    style?: StyleProp<ViewStyle>;
}

export function Notice({ message, tone = 'warning', icon, action, style }: NoticeProps) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    const { fill, color, defaultIcon } = TONES[tone];
    const isError = tone === 'error';
    useAnnouncement(isError ? message : undefined);
    return (
        <View style={[styles.notice, { backgroundColor: palette[fill] }, style]}>
            <View style={styles.noticeBody}>
                <Icon name={icon ?? defaultIcon} size={22} color={color} />
                <Typography
                    role={isError ? 'alert' : undefined}
                    variant="chip"
                    color={color}
                    style={styles.noticeMessage}
                >
                    {message}
                </Typography>
            </View>
            {action && (
                <Touchable onPress={() => action.onPress()} style={styles.noticeAction}>
                    <Typography variant="chip" color={color} style={styles.noticeActionTitle}>
                        {action.title}
                    </Typography>
                </Touchable>
            )}
        </View>
    );
}
