import { useStyles } from '../../../theme';
import { Icon, Touchable, Typography } from '../../Common';
import type { StandScent } from '../stand-scent';
import { createStyles } from '../style';

/** Names what the first stand's scent reaches. Renders nothing when every stand is clear. */
export function ScentAlert({ scents, onPress }: { scents: StandScent[]; onPress: () => void }) {
    const styles = useStyles(createStyles);
    const alerts = scents.filter(({ plume }) => plume.contacts.length > 0);
    if (alerts.length === 0) return null;
    const { stand, plume } = alerts[0];
    const suffix = alerts.length > 1 ? ` (+${alerts.length - 1})` : '';

    return (
        <Touchable onPress={onPress} style={styles.scentAlert}>
            <Icon name="scent" size={20} color="warning" />
            <Typography variant="caption" color="warning" numberOfLines={2} style={styles.shrink}>
                {`Scent from ${stand.name} reaches ${plume.contacts[0].name}${suffix}`}
            </Typography>
            <Icon name="chevron-right" size={20} color="warning" />
        </Touchable>
    );
}
