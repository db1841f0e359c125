import { Module } from '@nestjs/common';

import { LiveMapService } from './liveMap.service';

@Module({ providers: [LiveMapService], exports: [LiveMapService] })
export class MapModule {}
