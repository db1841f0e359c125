import { type CanActivate, Injectable } from '@nestjs/common';

import { DatabaseService } from './database.service';
import { overloaded } from './errors';

/** Refuses at once what would only lengthen the queue for a database connection. */
@Injectable()
export class DatabaseLoadGuard implements CanActivate {
  constructor(private readonly database: DatabaseService) {}

  canActivate(): boolean {
    if (this.database.isSaturated) throw overloaded();
    return true;
  }
}
