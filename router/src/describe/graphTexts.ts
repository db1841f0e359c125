import type { RoadFacts } from '@wide-berth/core';

import type { SignsByDirection, WaySigns } from '../graph/input';
import type { RoadGraph } from '../graph/layout';
import { directionOf, parseText, wayOf } from '../graph/read';

const MAX_CACHED_TEXTS = 50_000;

/** Makes something once for each graph, and lets it go with the graph. */
export function perGraph<Graph extends object, T>(make: (graph: Graph) => T): (graph: Graph) => T {
  const made = new WeakMap<Graph, T>();
  return (graph) => {
    let value = made.get(graph);
    if (value === undefined) made.set(graph, (value = make(graph)));
    return value;
  };
}

const cacheOf = perGraph(() => new Map<number, unknown>());

/** The value is shared between plans, so it must not be changed. */
export function cachedText<T>(graph: RoadGraph, text: number): T {
  const cache = cacheOf(graph);
  let value = cache.get(text);
  if (value === undefined) {
    if (cache.size === MAX_CACHED_TEXTS) cache.clear();
    cache.set(text, (value = parseText(graph, text)));
  }
  return value as T;
}

/** For the rules, which never read the id and name that these facts lack. */
export const factsOf = (graph: RoadGraph, way: number): RoadFacts =>
  cachedText(graph, graph.wayFacts[way]);

export const signsOn = (graph: RoadGraph, arc: number): WaySigns | undefined =>
  cachedText<SignsByDirection | null>(graph, graph.waySigns[wayOf(graph, arc)])?.[directionOf(arc)];
