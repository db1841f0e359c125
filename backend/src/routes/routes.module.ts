import { Module } from '@nestjs/common';

import { MapModule } from '../map/map.module';
import { RoutesController } from './routes.controller';
import { RoutesService } from './routes.service';

@Module({ imports: [MapModule], controllers: [RoutesController], providers: [RoutesService] })
export class RoutesModule {}
