import { useStyles } from '../../theme';
import { Card, MenuRow } from '../Common';
import { createStyles } from './style';

export function UnsupportedCard() {
    const styles = useStyles(createStyles);
    return (
        <Card style={styles.menu}>
            <MenuRow
                icon="bell-outline"
                title="Reminders need the phone app"
                subtitle="Open Leeside on your phone to be reminded before a sit."
            />
        </Card>
    );
}
