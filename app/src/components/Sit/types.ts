import type { LocalDate } from '@leeside/core/time';

export interface DateTimeInputProps {
    label: string;
    mode: 'date' | 'time';
    /** A `LocalDate` or a `LocalTime`, according to `mode`. */
    value: string;
    timeZone: string;
    maxDate?: LocalDate;
    isInvalid: boolean;
    /** Receives only complete values. */
    onChange: (value: string) => void;
}
