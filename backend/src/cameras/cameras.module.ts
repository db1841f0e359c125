import { Module } from '@nestjs/common';

import { CamerasController } from './cameras.controller';
import { CamerasService } from './cameras.service';

@Module({ controllers: [CamerasController], providers: [CamerasService] })
export class CamerasModule {}
