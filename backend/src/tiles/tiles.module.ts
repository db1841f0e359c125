import { Module } from '@nestjs/common';

import { MapModule } from '../map/map.module';
import { TilesController } from './tiles.controller';
import { TilesService } from './tiles.service';

@Module({ imports: [MapModule], controllers: [TilesController], providers: [TilesService] })
export class TilesModule {}
