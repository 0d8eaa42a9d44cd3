import { useStyles } from '../../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Typography } from '../content/Typography';
import { createStyles } from './style';
import { Touchable } from './Touchable';

interface InlineActionProps {
    icon: IconName;
    title: string;
    /** Read by screen readers in place of a short `title`. */
    label?: string;
    onPress: () => void;
}

/** An icon and a title with no background, aligned with the text above it. */
export function InlineAction({ icon, title, label = title, onPress }: InlineActionProps) {
    const styles = useStyles(createStyles);
    return (
        <Touchable aria-label={label} onPress={() => onPress()} style={styles.inlineAction}>
            <Icon name={icon} size={28} />
            <Typography variant="label" color="heading" style={styles.shrink}>
                {title}
            </Typography>
        </Touchable>
    );
}
