import { useNow } from '../../hooks/useNow';

/** A buck belongs to no property, so its years follow the device's time zone. */
export function useCurrentYear(): number {
    return new Date(useNow()).getFullYear();
}
