import { Switch } from '@rneui/themed';
import { View } from 'react-native';
import { usePalette, useStyles } from '../../../theme';
import type { IconName } from '../content/Icon';
import { MenuRow } from './MenuRow';
import { createStyles } from './style';
import { Touchable } from './Touchable';

interface SwitchRowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    value: boolean;
    onChange: (value: boolean) => void;
}

/** A menu row with the platform's switch. Its text toggles the switch too, for a gloved thumb. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    return (
        <View style={styles.switchRow}>
            <Touchable
                role="none"
                accessible={false}
                tabIndex={-1}
                onPress={() => onChange(!value)}
                style={styles.fill}
            >
                <MenuRow {...row} />
            </Touchable>
            <Switch
                accessibilityLabel={row.title}
                color={palette.selection}
                // By default Android's thumb has the track's color, even when it is off.
                thumbColor={palette.onControl}
                trackColor={{ true: palette.selection, false: palette.border }}
                value={value}
                onValueChange={onChange}
            />
        </View>
    );
}
