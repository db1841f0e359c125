import { type DynamicModule, Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';

import { Settings } from '../config/settings';
import { DatabaseService } from './database.service';
import { ErrorFilter } from './error.filter';
import { Log } from './log';
import { rateLimitOptions } from './rateLimit';
import { createValidationPipe } from './validation';

@Module({})
export class CommonModule {
  static forRoot(settings: Settings, log: Log): DynamicModule {
    return {
      module: CommonModule,
      global: true,
      imports: [ThrottlerModule.forRoot(rateLimitOptions(settings))],
      providers: [
        { provide: Settings, useValue: settings },
        { provide: Log, useValue: log },
        DatabaseService,
        { provide: APP_GUARD, useClass: ThrottlerGuard },
        { provide: APP_PIPE, useFactory: createValidationPipe },
        { provide: APP_FILTER, useClass: ErrorFilter },
      ],
      exports: [Settings, Log, DatabaseService],
    };
  }
}
