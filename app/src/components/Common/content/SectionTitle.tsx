import type { PropsWithChildren } from 'react';
import { useStyles } from '../../../theme';
import { createStyles } from './style';
import { Typography } from './Typography';

/** A heading between a screen's cards, closer to the card below it than to the one above. */
export function SectionTitle({ children }: PropsWithChildren) {
    const styles = useStyles(createStyles);
    return (
        <Typography variant="sectionTitle" style={styles.sectionTitle}>
            {children}
        </Typography>
    );
}
