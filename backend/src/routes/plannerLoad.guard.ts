import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';

import { overloaded } from '../common/errors';
import { mapOf } from '../map/requestMap';
import { RoutesService } from './routes.service';

/** Refuses a plan that the queue has no room for before any time goes on validating it. */
@Injectable()
export class PlannerLoadGuard implements CanActivate {
  constructor(private readonly routes: RoutesService) {}

  canActivate(context: ExecutionContext): boolean {
    if (this.routes.isFull(mapOf(context))) throw overloaded();
    return true;
  }
}
