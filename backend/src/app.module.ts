import { type DynamicModule, Module } from '@nestjs/common';

import { CommonModule } from './common/common.module';
import type { Log } from './common/log';
import type { Settings } from './config/settings';
import { MapModule } from './map/map.module';

@Module({
  imports: [MapModule],
})
export class AppModule {
  static forRoot(settings: Settings, log: Log): DynamicModule {
    return { module: AppModule, imports: [CommonModule.forRoot(settings, log)] };
  }
}
