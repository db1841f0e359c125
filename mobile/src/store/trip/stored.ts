import { createSelector } from '@reduxjs/toolkit';
import { decodeLine, encodeLine, ROAD_STATUSES, VEHICLE_KINDS } from '@wide-berth/core';
import * as z from 'zod/mini';

import type { StoredKind } from '../storage/storedKind';
import type { AppState } from '../types';
import { type PlannedCourse, courseRestored, type Session, sessionRestored } from './slice';

interface Table {
  /** Each distinct list of field names, joined with commas. */
  shapes: string[];
  rows: [shape: number, ...values: unknown[]][];
}

/** Field names are most of a long route's size, and Android cannot read a record over 2 MB. */
function toTable(records: readonly object[]): Table {
  const shapes = new Map<string, number>();
  const rows = records.map((record): Table['rows'][number] => {
    const fields = Object.entries(record).filter(([, value]) => value !== undefined);
    const shape = fields.map(([name]) => name).join();
    const index = shapes.get(shape) ?? shapes.size;
    shapes.set(shape, index);
    return [index, ...fields.map(([, value]) => value)];
  });
  return { shapes: [...shapes.keys()], rows };
}

function fromTable({ shapes, rows }: Table): unknown[] {
  const names = shapes.map((shape) => shape.split(','));
  return rows.map((row) => Object.fromEntries(names[row[0]].map((name, i) => [name, row[i + 1]])));
}

const table = z.object({
  shapes: z.array(z.string()),
  rows: z.array(z.tuple([z.int()], z.unknown())),
});
const placed = z.array(z.looseObject({ atM: z.number() }));
const segment = z.looseObject({
  osmWayId: z.string(),
  highwayClass: z.string(),
  lengthM: z.number(),
  durationS: z.number(),
  range: z.tuple([z.int(), z.int()]),
});

/** Checks what guidance cannot do without. The rest passes through as the backend sent it. */
const courseShape = z.object({
  destinationLabel: z.string(),
  vehicle: z.looseObject({
    kind: z.enum(VEHICLE_KINDS),
    widthM: z.number(),
    heightM: z.number(),
    weightT: z.number(),
  }),
  plan: z.looseObject({
    originLat: z.number(),
    originLon: z.number(),
    destLat: z.number(),
    destLon: z.number(),
    includeWayIds: z.array(z.string()),
    createdAt: z.string(),
  }),
  route: z
    .looseObject({
      geometry: z.pipe(z.string(), z.transform(decodeLine)),
      segments: z.pipe(
        table,
        z.transform((stored) => z.array(segment).parse(fromTable(stored))),
      ),
      statuses: z.array(z.nullable(z.enum(ROAD_STATUSES))),
      steps: placed.check(z.minLength(2)),
      cameras: placed,
      passingPlaces: placed,
      nearbyLimits: z.array(z.looseObject({ geometry: z.array(z.unknown()) })),
    })
    .check(z.refine(({ geometry, segments }) => segments.at(-1)?.range[1] === geometry.length - 1)),
});

/** A trip that has arrived is not kept, so it is never offered again. */
const untilArrival = <Item>(select: (state: AppState) => Item | null): StoredKind<Item>['select'] =>
  createSelector(
    [select, ({ trip }: AppState) => trip.session?.state === 'ended'],
    (item, ended) => (item && !ended ? [item] : []),
  );

export const storedCourse: StoredKind<PlannedCourse> = {
  name: 'tripCourse',
  label: 'trip',
  version: 1,
  schema: courseShape as unknown as z.ZodMiniType<PlannedCourse>,
  select: untilArrival(({ trip }) => trip.course),
  idOf: () => 'current',
  encode: ({ route, plan, vehicle, destinationLabel }) => ({
    plan,
    vehicle,
    destinationLabel,
    route: { ...route, geometry: encodeLine(route.geometry), segments: toTable(route.segments) },
  }),
  restored: ([course]) => courseRestored(course),
};

export const storedSession: StoredKind<Session> = {
  name: 'tripSession',
  label: 'trip',
  version: 1,
  schema: z.object({
    id: z.string(),
    candidateId: z.string(),
    state: z.enum(['idle', 'navigating', 'rerouting', 'offRoute', 'ended']),
    lastLat: z.number(),
    lastLon: z.number(),
    startedAt: z.string(),
    atM: z.number(),
    earlierM: z.number(),
    alertedCameras: z.array(z.string()),
  }),
  select: untilArrival(({ trip }) => trip.session),
  idOf: () => 'current',
  restored: ([session]) => sessionRestored(session),
};
