import type { PropsWithChildren } from 'react';
import { useStyles } from '../../../theme';
import { Card } from './Card';
import { createStyles } from './style';

/** A card of MenuRows, which bring their own vertical padding. */
export function MenuCard({ children }: PropsWithChildren) {
    const styles = useStyles(createStyles);
    return <Card style={styles.menuCard}>{children}</Card>;
}
