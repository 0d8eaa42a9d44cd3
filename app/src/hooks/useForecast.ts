import type { Forecast } from '@leeside/core/model';
import { useAppSelector } from './useAppSelector';

/** Returns the last forecast that reached the device, however old it is. */
export function useForecast(propertyId: string | undefined): Forecast | undefined {
    return useAppSelector((state) =>
        propertyId === undefined ? undefined : state.downloads.forecasts[propertyId]
    );
}
