import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessModule } from '../access/access.module';
import { WeatherCacheEntity } from './interfaces/weather-cache.entity';
import { NwsClient } from './nws/nws.client';
import { WeatherCache } from './weather-cache';
import { WeatherController } from './weather.controller';
import { WeatherService } from './weather.service';

@Module({
    imports: [TypeOrmModule.forFeature([WeatherCacheEntity]), AccessModule],
    controllers: [WeatherController],
    providers: [WeatherService, WeatherCache, NwsClient],
    exports: [WeatherService],
})
export class WeatherModule {}
