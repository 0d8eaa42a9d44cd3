import { ListItem } from '@rneui/themed';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { SPACING, usePalette, useStyles } from '../../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Typography } from '../content/Typography';
import { createStyles } from './style';
import { Touchable } from './Touchable';

interface MenuRowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    /** Takes the place of `icon`. */
    leading?: ReactNode;
    /** Without it the row only displays information. */
    onPress?: () => void;
    /** Makes the row a radio button that displays whether it is selected. */
    selected?: boolean;
    /** Replaces the chevron. `false` removes it. */
    trailing?: ReactNode;
    destructive?: boolean;
    /** Shows a spinner and ignores presses. */
    loading?: boolean;
}

function RowIndicator({ selected }: Pick<MenuRowProps, 'selected'>) {
    if (selected === undefined) return <Icon name="chevron-right" color="caption" />;
    if (selected) return <Icon name="check-circle" color="selection" />;
    return <Icon name="circle-outline" color="border" />;
}

/** A row of a menu, for use inside a Card or a ModalCard. */
export function MenuRow({
    title,
    subtitle,
    icon,
    leading,
    onPress,
    selected,
    trailing,
    destructive = false,
    loading = false,
}: MenuRowProps) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    const row = (
        <ListItem pad={SPACING.md} containerStyle={styles.menuRow}>
            {leading ?? (icon && <Icon name={icon} color={destructive ? 'danger' : 'heading'} />)}
            <ListItem.Content style={styles.menuRowText}>
                <Typography variant="label" color={destructive ? 'danger' : 'text'}>
                    {title}
                </Typography>
                {subtitle ? <Typography variant="caption">{subtitle}</Typography> : null}
            </ListItem.Content>
            {loading && <ActivityIndicator aria-hidden color={palette.selection} />}
            {trailing ?? (onPress && !destructive && <RowIndicator selected={selected} />)}
        </ListItem>
    );
    if (!onPress) return row;
    return (
        <Touchable
            role={selected === undefined ? 'button' : 'radio'}
            aria-checked={selected}
            disabled={loading}
            onPress={() => onPress()}
        >
            {row}
        </Touchable>
    );
}
