import { findStateByCode } from '@leeside/core/region';
import {
    formatRutPeak,
    isRutRegionRequired,
    listRutCalendars,
    type RutCalendar,
} from '@leeside/core/rut';
import { View } from 'react-native';
import { MenuRow, ModalCard, Typography } from '../Common';

interface RutRegionModalProps {
    /** A state that has rut regions. */
    state: string;
    /** Null is the state's default calendar, and undefined is no selection. */
    value?: string | null;
    onSelect: (region: string | null) => void;
    onClose: () => void;
}

export function getRegionLabel({ state, region }: RutCalendar): string {
    return region ?? (isRutRegionRequired(state) ? 'Elsewhere, or not sure' : 'Most of the state');
}

export function describeCalendarPeak(calendar: RutCalendar): string {
    return `Peak ${calendar.basis ? '' : 'about '}${formatRutPeak(calendar)}`;
}

export function RutRegionModal({ state, value, onSelect, onClose }: RutRegionModalProps) {
    const [defaultCalendar, ...regionCalendars] = listRutCalendars(state);
    return (
        <ModalCard title="Rut region" onClose={onClose}>
            <Typography color="caption">
                The rut comes at different times across {findStateByCode(state)?.name}. Where is
                this land?
            </Typography>
            <View role="radiogroup" aria-label="Regions">
                {[...regionCalendars, defaultCalendar].map((calendar) => (
                    <MenuRow
                        key={getRegionLabel(calendar)}
                        title={getRegionLabel(calendar)}
                        subtitle={describeCalendarPeak(calendar)}
                        selected={calendar.region === value}
                        onPress={() => onSelect(calendar.region)}
                    />
                ))}
            </View>
        </ModalCard>
    );
}
