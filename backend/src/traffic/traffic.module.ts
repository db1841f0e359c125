import { type DynamicModule, Module } from '@nestjs/common';

import { Settings } from '../config/settings';
import { MapModule } from '../map/map.module';
import { FeedSource } from './feedSource';
import { TRAFFIC_SOURCE, TrafficService } from './traffic.service';
import type { TrafficSource } from './trafficSource';

@Module({ imports: [MapModule], providers: [TrafficService], exports: [TrafficService] })
export class TrafficModule {
  static forRoot(source?: TrafficSource): DynamicModule {
    const useFactory = ({ TRAFFIC_FEED }: Settings): TrafficSource | null =>
      source ?? (TRAFFIC_FEED ? new FeedSource(TRAFFIC_FEED) : null);
    return {
      module: TrafficModule,
      global: true,
      providers: [{ provide: TRAFFIC_SOURCE, inject: [Settings], useFactory }],
    };
  }
}
