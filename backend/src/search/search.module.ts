import { Module } from '@nestjs/common';

import { MapModule } from '../map/map.module';
import { SearchController } from './search.controller';
import { SearchService } from './search.service';

@Module({ imports: [MapModule], controllers: [SearchController], providers: [SearchService] })
export class SearchModule {}
