import { ListItem } from '@rneui/themed';
import type { ReactNode } from 'react';
import { SPACING, useStyles } from '../../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Typography } from '../content/Typography';
import { createStyles } from './style';
import { Touchable } from './Touchable';

interface MenuRowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    /** Without it the row only displays information. */
    onPress?: () => void;
    /** Makes the row a radio button that displays whether it is selected. */
    selected?: boolean;
    /** Replaces the chevron. */
    trailing?: ReactNode;
    destructive?: boolean;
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
    onPress,
    selected,
    trailing,
    destructive = false,
}: MenuRowProps) {
    const styles = useStyles(createStyles);
    const row = (
        <ListItem pad={SPACING.md} containerStyle={styles.menuRow}>
            {icon && <Icon name={icon} color={destructive ? 'danger' : 'heading'} />}
            <ListItem.Content>
                <Typography variant="label" color={destructive ? 'danger' : 'text'}>
                    {title}
                </Typography>
                {subtitle ? <Typography variant="caption">{subtitle}</Typography> : null}
            </ListItem.Content>
            {trailing ?? (onPress && !destructive && <RowIndicator selected={selected} />)}
        </ListItem>
    );
    if (!onPress) return row;
    return (
        <Touchable
            role={selected === undefined ? 'button' : 'radio'}
            aria-checked={selected}
            onPress={() => onPress()}
        >
            {row}
        </Touchable>
    );
}
