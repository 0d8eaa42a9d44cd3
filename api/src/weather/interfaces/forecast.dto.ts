import type { Forecast, WeatherHour } from '@leeside/core/model';
import { ApiProperty } from '@nestjs/swagger';

class WeatherHourDto implements WeatherHour {
    @ApiProperty() hourStart!: string;
    @ApiProperty({ type: Number, nullable: true }) temperatureF!: number | null;
    @ApiProperty({ type: Number, nullable: true }) windFromDeg!: number | null;
    @ApiProperty({ type: Number, nullable: true }) windMph!: number | null;
    @ApiProperty({ type: Number, nullable: true }) precipitationPct!: number | null;
}

export class ForecastDto implements Forecast {
    @ApiProperty() fetchedAt!: string;
    @ApiProperty() source!: string;
    @ApiProperty() hasObservations!: boolean;
    @ApiProperty({ type: [WeatherHourDto] }) hours!: WeatherHourDto[];
}
