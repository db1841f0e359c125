import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { smallMap, tripAcross } from '../../test/server/smallMap';
import { Log } from '../common/log';
import { readSettings } from '../config/settings';
import { graphFromElements } from '../import/graphFromElements';
import { PlannerPool } from './plannerPool';

const TASK = { request: tripAcross(), geometry: 'polyline6', startMs: 0, traffic: null } as const;

const settings = { ...readSettings({ DATABASE_URL: 'postgres://unused', PLAN_WORKERS: 1 }) };
let pool: PlannerPool;

beforeEach(async () => {
  settings.PLAN_DEADLINE_S = 50;
  pool = new PlannerPool(await graphFromElements(smallMap()), settings, new Log('silent'));
  await pool.ready();
});
afterEach(() => pool.close());

const outcome = (client = new AbortController()) =>
  pool.plan(TASK, client.signal).then(
    () => 'planned',
    ({ message }) => message,
  );
const outcomes = (count) => Promise.all(Array.from({ length: count }, () => outcome()));

it('takes what its queue holds of ten times as much, and refuses the rest', async () => {
  const all = await outcomes(650);
  expect(new Set(all.slice(0, 65))).toEqual(new Set(['planned']));
  expect([...new Set(all.slice(65))]).toEqual([expect.stringContaining('busy')]);
  expect(await outcome()).toBe('planned');
});

it('drops a plan whose client has gone', async () => {
  const leaver = new AbortController();
  const queue = [outcome(), outcome(leaver), outcome()];
  leaver.abort();
  expect(await Promise.all(queue)).toEqual(['planned', 'The plan was cancelled.', 'planned']);
});

describe('past the deadline', () => {
  const onWorkerStart = jest.fn();

  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    subscribe('worker_threads', onWorkerStart.mockClear());
  });
  afterEach(() => {
    unsubscribe('worker_threads', onWorkerStart);
    jest.useRealTimers();
  });

  it('cancels a plan and keeps its worker', async () => {
    const pending = outcomes(2);
    jest.advanceTimersByTime(settings.PLAN_DEADLINE_S * 1000);
    expect((await pending)[1]).toContain('took too long');
    expect(await outcome()).toBe('planned');
    expect(onWorkerStart).not.toHaveBeenCalled();
  });

  it('replaces a worker that has not responded by the end of the grace period', async () => {
    const pending = outcome();
    jest.runOnlyPendingTimers();
    expect(await pending).toContain('took too long');
    expect(await outcome()).toBe('planned');
    expect(onWorkerStart).toHaveBeenCalledTimes(1);
  });
});

it('finishes its queue before it closes', async () => {
  const queued = outcomes(20);
  await pool.close();
  expect(new Set(await queued)).toEqual(new Set(['planned']));
});
