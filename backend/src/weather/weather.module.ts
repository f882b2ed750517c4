import { Module } from '@nestjs/common';
import { GeoModule } from '../geo/geo.module';
import { WeatherController } from './weather.controller';

@Module({ imports: [GeoModule], controllers: [WeatherController] })
export class WeatherModule {}
