import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Typography } from '../content/Typography';
import { Button, type ButtonProps } from '../controls/Button';
import { createStyles } from './style';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    /** Says what to do next. */
    message: string;
    action?: Omit<ButtonProps, 'style'>;
}

/** Fills the space of content that is missing or failed to load. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.centered}>
            <View style={styles.emptyStateIcon}>
                <Icon name={icon} size={44} />
            </View>
            <Typography variant="modalTitle" align="center">
                {title}
            </Typography>
            <Typography color="caption" align="center">
                {message}
            </Typography>
            {action && <Button {...action} style={styles.emptyStateAction} />}
        </View>
    );
}
