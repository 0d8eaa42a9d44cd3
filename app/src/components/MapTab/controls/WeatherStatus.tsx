import type { Property } from '@leeside/core/model';
import { getWeatherNotice } from '@leeside/core/score';
import { useForecast } from '../../../hooks/useForecast';
import { useNow } from '../../../hooks/useNow';
import { StatusLine } from './StatusLine';

/** Renders nothing while the forecast is fresh. */
export function WeatherStatus({ property }: { property: Property }) {
    const forecast = useForecast(property.id);
    const nowMs = useNow();
    const notice = forecast
        ? getWeatherNotice(forecast, nowMs, property.timeZone)
        : 'No weather on this phone yet, so no scent cones.';
    return notice ? <StatusLine icon="weather-cloudy-clock" message={notice} /> : null;
}
