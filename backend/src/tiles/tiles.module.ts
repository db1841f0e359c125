import { Module } from '@nestjs/common';

import { MapModule } from '../map/map.module';
import { TilesController } from './tiles.controller';

@Module({ imports: [MapModule], controllers: [TilesController] })
export class TilesModule {}
