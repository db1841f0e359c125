import { Module } from '@nestjs/common';

import { MapModule } from '../map/map.module';
import { RoadsController } from './roads.controller';
import { RoadsService } from './roads.service';

@Module({ imports: [MapModule], controllers: [RoadsController], providers: [RoadsService] })
export class RoadsModule {}
