import { View } from 'react-native';
import { usePreferences } from '../../../hooks/usePreferences';
import { useStyles } from '../../../theme';
import { ModalCard, Tag, Typography } from '../../Common';
import { describeContact, describeDrift, type StandScent } from '../stand-scent';
import { createStyles } from '../style';
import { ScentKey } from './ScentKey';

interface ScentModalProps {
    scents: StandScent[];
    conditionsLabel: string;
    onClose: () => void;
}

export function ScentModal({ scents, conditionsLabel, onClose }: ScentModalProps) {
    const styles = useStyles(createStyles);
    const { units } = usePreferences();
    return (
        <ModalCard title="Wind and scent" onClose={onClose}>
            <Typography variant="chip" color="caption">
                {conditionsLabel}
            </Typography>
            {scents.length === 0 && (
                <Typography>
                    Local scent needs a forecast, a scouting run and a stand. With many stands, zoom
                    in on a few.
                </Typography>
            )}
            {scents.map(({ stand, plume }) => (
                <View key={stand.id} style={styles.section}>
                    <Typography variant="label">{stand.name}</Typography>
                    <Typography variant="caption" color="text">
                        {describeDrift(plume)}
                    </Typography>
                    <View style={styles.wrappingRow}>
                        {plume.contacts.length === 0 && (
                            <Tag icon="check" label="Clear of bedding and travel" />
                        )}
                        {plume.contacts.map((contact, index) => (
                            <Tag
                                key={index}
                                tone="warning"
                                icon="alert-outline"
                                label={describeContact(contact, units)}
                            />
                        ))}
                    </View>
                </View>
            ))}
            <ScentKey />
        </ModalCard>
    );
}
