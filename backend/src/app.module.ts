import { type DynamicModule, Module } from '@nestjs/common';

import { CamerasModule } from './cameras/cameras.module';
import { CommonModule } from './common/common.module';
import type { Log } from './common/log';
import type { Settings } from './config/settings';
import { HealthModule } from './health/health.module';
import { RegionsModule } from './regions/regions.module';
import { RoadsModule } from './roads/roads.module';
import { RoutesModule } from './routes/routes.module';
import { SearchModule } from './search/search.module';
import { TilesModule } from './tiles/tiles.module';
import { TrafficModule } from './traffic/traffic.module';
import type { TrafficSource } from './traffic/trafficSource';

@Module({
  imports: [
    CamerasModule,
    HealthModule,
    RegionsModule,
    RoadsModule,
    RoutesModule,
    SearchModule,
    TilesModule,
  ],
})
export class AppModule {
  static forRoot(settings: Settings, log: Log, trafficSource?: TrafficSource): DynamicModule {
    return {
      module: AppModule,
      imports: [CommonModule.forRoot(settings, log), TrafficModule.forRoot(trafficSource)],
    };
  }
}
