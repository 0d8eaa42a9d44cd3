import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { DataSource } from 'typeorm';
import { AccessService } from '../access/access.service';
import { type AuthenticatedUser, CurrentUser } from '../auth/decorators';
import { IdParam } from '../http/id-param';
import { ForecastDto } from './interfaces/forecast.dto';
import { WeatherService } from './weather.service';

@Controller()
export class WeatherController {
    constructor(
        private readonly dataSource: DataSource,
        private readonly accessService: AccessService,
        private readonly weatherService: WeatherService
    ) {}

    @Get('properties/:id/weather')
    @ApiOkResponse({ type: ForecastDto })
    async getForecast(
        @CurrentUser() user: AuthenticatedUser,
        @IdParam() id: string
    ): Promise<ForecastDto> {
        const { manager } = this.dataSource;
        const { property } = await this.accessService.authorize(manager, user.id, id, 'read');
        return this.weatherService.getLatestForecast(property.boundary);
    }
}
