import type { ViewProps } from 'react-native';
import { useStyles } from '../../../theme';
import { Card } from './Card';
import { createStyles } from './style';

/** A card of MenuRows, which bring their own vertical padding. */
export function MenuCard(props: Omit<ViewProps, 'style'>) {
    const styles = useStyles(createStyles);
    return <Card style={styles.menuCard} {...props} />;
}
