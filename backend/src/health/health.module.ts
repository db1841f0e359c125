import { Module } from '@nestjs/common';

import { MapModule } from '../map/map.module';
import { HealthController } from './health.controller';

@Module({ imports: [MapModule], controllers: [HealthController] })
export class HealthModule {}
