import { usePalette } from '../../theme';
import { createBrowserInputStyle } from './style';
import type { DateTimeInputProps } from './types';

/** The browser's own picker. Its value has no time zone, so it needs no conversion. */
export function DateTimeInput(props: DateTimeInputProps) {
    const { label, mode, value, maxDate, isInvalid, onChange } = props;
    const palette = usePalette();
    // A partly typed input reports an empty value, so it is uncontrolled and restored on blur.
    return (
        <input
            required
            type={mode}
            aria-label={label}
            aria-invalid={isInvalid}
            defaultValue={value}
            max={maxDate}
            onChange={({ target }) => {
                if (target.value) onChange(target.value);
            }}
            onBlur={({ target }) => {
                target.value = value;
            }}
            style={createBrowserInputStyle(palette, isInvalid)}
        />
    );
}
