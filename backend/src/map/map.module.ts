import { Module } from '@nestjs/common';

import { CellsService } from './cells.service';
import { LiveMapService } from './liveMap.service';

@Module({ providers: [CellsService, LiveMapService], exports: [CellsService, LiveMapService] })
export class MapModule {}
