import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { CompactText } from '../content/CompactText';
import { Typography } from '../content/Typography';
import { BackButton } from '../controls/BackButton';
import { createStyles } from './style';

export interface ScreenHeaderProps {
    title: string;
    subtitle?: string;
    /** Adds the back button, and makes the title compact. */
    showBack?: boolean;
    /** Controls at the trailing edge. */
    actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, showBack = false, actions }: ScreenHeaderProps) {
    const styles = useStyles(createStyles);
    return (
        <View style={[styles.column, styles.header]}>
            {showBack && <BackButton />}
            <CompactText>
                <View style={styles.fill}>
                    <Typography variant={showBack ? 'modalTitle' : 'pageTitle'} numberOfLines={1}>
                        {title}
                    </Typography>
                    {subtitle ? (
                        <Typography variant="caption" numberOfLines={1}>
                            {subtitle}
                        </Typography>
                    ) : null}
                </View>
                {actions}
            </CompactText>
        </View>
    );
}
