import { driveLine, driveRoute, type Pose } from '@wide-berth/dev/support/driving';
import { type DriveOptions, guidedDrive } from '@wide-berth/dev/support/guidedDrive';
import { CARAVAN } from '@wide-berth/dev/support/sampleVehicles';

import { guidanceView, type PlannedRoute, prepareGuide, type Vehicle } from '../src';
import { spot } from './drawnRoute';

/** Poses through points given in metres east and north. */
export const through = (points: [number, number][], speedMps = 13) => [
  ...driveLine(
    points.map((point) => spot(...point)),
    speedMps,
  ),
];

/** Guides a drive, by default along the route itself, and sums up what happened. */
export function drive(
  route: PlannedRoute,
  {
    poses = driveRoute(route),
    vehicle = CARAVAN,
    ...options
  }: DriveOptions & { poses?: Iterable<Pose>; vehicle?: Vehicle } = {},
) {
  const guide = prepareGuide(route, vehicle, 0);
  const moments = guidedDrive(guide, poses, options).map((moment) => ({
    ...moment,
    view: guidanceView(guide, moment.state),
  }));
  const prompts = moments.flatMap(({ prompts, pose, second }) =>
    prompts.map((prompt) => ({ ...prompt, atM: pose.atM, second })),
  );
  return {
    moments,
    said: prompts.map(({ text }) => text),
    about: (topic: string) => prompts.filter((prompt) => prompt.topic.startsWith(topic)),
    phases: moments.map(({ view }) => view.phase).filter((phase, i, all) => phase !== all[i - 1]),
    viewAt: (atM: number) => moments.find(({ pose }) => pose.atM >= atM)!.view,
  };
}
