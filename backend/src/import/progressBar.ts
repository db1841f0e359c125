import { SingleBar } from 'cli-progress';

import type { OnProgress, Stage } from './progress';

const STAGE_WIDTH = 18;
const LOG_INTERVAL_MS = 30_000;

/** One bar for each stage, on stderr. In a log, a line now and then takes its place. */
export async function withProgressBar<Result>(
  work: (onProgress: OnProgress) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar({
    format: '{stage} [{bar}] {percentage}% {duration_formatted}',
    barsize: 30,
    // Left alone, so that an interrupted import cannot leave the terminal changed.
    linewrap: true,
    noTTYOutput: true,
    notTTYSchedule: LOG_INTERVAL_MS,
  });
  let current: Stage | undefined;
  const complete = (): void => {
    if (current) bar.update(1);
    bar.stop();
  };

  try {
    const result = await work((stage, share) => {
      if (stage !== current) {
        complete();
        bar.start(1, 0, { stage: stage.padEnd(STAGE_WIDTH) });
        current = stage;
      }
      bar.update(share);
    });
    complete();
    return result;
  } finally {
    bar.stop();
  }
}
