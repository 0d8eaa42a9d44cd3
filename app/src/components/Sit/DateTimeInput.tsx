import {
    formatClockTime,
    formatDate,
    getLocalDate,
    getLocalTime,
    resolveLocalTime,
} from '@leeside/core/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { usePalette, useStyles } from '../../theme';
import { Button, Icon, ModalCard, Touchable, Typography } from '../Common';
import { createStyles } from './style';
import type { DateTimeInputProps } from './types';

/** The pickers take an instant, so a time is placed on a date with no daylight saving change. */
const TIME_REFERENCE_DATE = '2025-01-15';

/** Opens the system picker: a dialog on Android, and wheels in a modal card on iOS. */
export function DateTimeInput(props: DateTimeInputProps) {
    const { label, mode, value, timeZone, maxDate, isInvalid, onChange } = props;
    const styles = useStyles(createStyles);
    const palette = usePalette();
    const [isModalOpen, setIsModalOpen] = useState(false);
    const closeModal = () => setIsModalOpen(false);

    const isDate = mode === 'date';
    const valueMs = isDate
        ? resolveLocalTime(value, '12:00', timeZone)
        : resolveLocalTime(TIME_REFERENCE_DATE, value, timeZone);
    const text = isDate ? formatDate(value, 'full') : formatClockTime(valueMs, timeZone);
    const toValue = isDate ? getLocalDate : getLocalTime;

    const pickerProps = {
        mode,
        value: new Date(valueMs),
        timeZoneName: timeZone,
        maximumDate: maxDate ? new Date(resolveLocalTime(maxDate, '23:59', timeZone)) : undefined,
        onValueChange: (_event: unknown, date: Date) => onChange(toValue(date.getTime(), timeZone)),
    };

    function openPicker() {
        Keyboard.dismiss();
        if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
        else setIsModalOpen(true);
    }

    return (
        <>
            <Touchable
                aria-label={`${label}: ${text}`}
                onPress={openPicker}
                style={[styles.dateTimeInput, styles.row, isInvalid && styles.invalidInput]}
            >
                <Typography style={styles.fill}>{text}</Typography>
                <Icon name={isDate ? 'calendar-outline' : 'clock-outline'} size={20} />
            </Touchable>
            {isModalOpen && (
                <ModalCard
                    title={label}
                    onClose={closeModal}
                    footer={<Button title="Done" onPress={closeModal} />}
                >
                    <DateTimePicker
                        {...pickerProps}
                        display="spinner"
                        themeVariant={palette.scheme}
                        style={styles.wheels}
                    />
                </ModalCard>
            )}
        </>
    );
}
