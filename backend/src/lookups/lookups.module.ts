import { Module, type DynamicModule } from '@nestjs/common';
import { FlightsModule } from '../flights/flights.module';
import { GeoModule } from '../geo/geo.module';
import { RatesModule } from '../rates/rates.module';
import { TilesModule } from '../tiles/tiles.module';
import { WeatherModule } from '../weather/weather.module';
import { LookupProviders } from './lookup-providers';

@Module({ imports: [GeoModule, WeatherModule, RatesModule, FlightsModule, TilesModule] })
export class LookupsModule {
  static register(providers: LookupProviders): DynamicModule {
    return {
      module: LookupsModule,
      global: true,
      providers: [{ provide: LookupProviders, useValue: providers }],
      exports: [LookupProviders],
    };
  }
}
