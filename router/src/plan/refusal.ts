import type { RefusalCode } from '@wide-berth/core';

/** A well-formed request that the map cannot answer. */
export class PlanRefusal extends Error {
  constructor(
    readonly code: Extract<RefusalCode, 'no_road_nearby' | 'no_route'>,
    message: string,
  ) {
    super(message);
    this.name = 'PlanRefusal';
  }
}
