import { Module } from '@nestjs/common';

import { MapModule } from '../map/map.module';
import { RegionsController } from './regions.controller';
import { RegionsService } from './regions.service';

@Module({ imports: [MapModule], controllers: [RegionsController], providers: [RegionsService] })
export class RegionsModule {}
