import {
  advanceGuidance,
  type Guide,
  type GuidanceStart,
  type GuidanceState,
  type Prompt,
  startGuidance,
  toLatLon,
} from '@wide-berth/core';

import { exactFix, type Pose, type Receiver } from './driving';

/** One second of a guided drive. */
export interface Moment {
  second: number;
  pose: Pose;
  /** False while the receiver gave nothing, and guidance ran on the clock. */
  heard: boolean;
  state: GuidanceState;
  prompts: Prompt[];
}

export interface DriveOptions extends Partial<GuidanceStart> {
  receiver?: Receiver;
  camerasOn?: boolean;
}

/** Runs guidance over a whole drive, with no timers. */
export function guidedDrive(
  guide: Guide,
  poses: Iterable<Pose>,
  { receiver = exactFix, camerasOn = true, ...start }: DriveOptions = {},
): Moment[] {
  let state = startGuidance(guide, { origin: toLatLon(guide.route.geometry[0]), ...start });
  let heardAtS = 0;
  return Array.from(poses, (pose, second) => {
    const fix = receiver(pose, second * 1000);
    if (fix) heardAtS = second;
    const input = fix ?? { sinceLastFixMs: (second - heardAtS) * 1000 };
    const update = advanceGuidance(guide, state, input, { camerasOn });
    state = update.state;
    return { second, pose, heard: fix !== null, ...update };
  });
}
