import { PlannerPool } from '../../src/routes/plannerPool';
import { CAMERA_TILE, errorOf, eventually, useSmallMap } from './harness';
import { WHOLE_MAP } from './smallMap';

const site = useSmallMap();

it('sheds requests that the database has no room for, while /health and plans still answer', async () => {
  const { http, plan } = await site.serve({ DATABASE_POOL_SIZE: 1 });
  const unlock = await site.lock('tile');
  const answers = Array.from({ length: 40 }, () => http.get(CAMERA_TILE).then((answer) => answer));
  try {
    const first = await Promise.race(answers);
    expect(first.body).toEqual(errorOf(503, 'overloaded'));
    expect(first.headers['retry-after']).toBe('1');
    await Promise.all([http.get('/health').expect(200), plan().expect(200)]);
  } finally {
    await unlock();
  }
  expect(new Set((await Promise.all(answers)).map(({ status }) => status))).toEqual(
    new Set([200, 503]),
  );
  await http.get(CAMERA_TILE).expect(200);
});

describe('POST /routes', () => {
  afterEach(() => jest.restoreAllMocks());

  it('answers 503 with Retry-After while the plan queue is full', async () => {
    const { plan } = await site.serve();
    jest.spyOn(PlannerPool.prototype, 'isFull', 'get').mockReturnValue(true);
    const { body } = await plan().expect('Retry-After', '1');
    expect(body).toEqual(errorOf(503, 'overloaded'));
  });

  it('cancels the plan when its client disconnects', async () => {
    const { plan } = await site.serve();
    const poolPlan = jest
      .spyOn(PlannerPool.prototype, 'plan')
      .mockReturnValue(new Promise(() => {}));
    const request = plan().end(() => undefined);
    await eventually(() => expect(poolPlan).toHaveBeenCalled());
    const [, disconnectSignal] = poolPlan.mock.lastCall;
    expect(disconnectSignal.aborted).toBe(false);
    request.abort();
    await eventually(() => expect(disconnectSignal.aborted).toBe(true));
  });
});

describe('the rate limit', () => {
  it('answers 429 with Retry-After, and spares /health and the other endpoints', async () => {
    const { http, plan } = await site.serve({ RATE_LIMIT_PER_MINUTE: 1 });
    await plan().expect(200);
    const { body, headers } = await plan().set('X-Forwarded-For', '203.0.113.9');
    expect(body).toEqual(errorOf(429, 'rate_limited'));
    expect(headers['retry-after']).toMatch(/^[1-9]\d?$/);
    for (const path of ['/health', '/health', CAMERA_TILE]) await http.get(path).expect(200);
  });

  it('counts each client behind a stated proxy by the address that the proxy saw', async () => {
    const { plan } = await site.serve({ RATE_LIMIT_PER_MINUTE: 1, TRUSTED_PROXIES: 'loopback' });
    await plan().set('X-Forwarded-For', '203.0.113.1').expect(200);
    await plan().set('X-Forwarded-For', '203.0.113.2').expect(200);
    await plan().set('X-Forwarded-For', '203.0.113.3, 203.0.113.1').expect(429);
  });

  it('allows, by default, a minute of the fastest panning and typing', async () => {
    const { http } = await site.serve({ RATE_LIMIT_PER_MINUTE: undefined });
    const [screensAMinute, cellsAScreen, keysAMinute] = [120, 24, 400];
    const needs = {
      [CAMERA_TILE]: screensAMinute * cellsAScreen,
      [`/roads?bbox=${WHOLE_MAP}`]: screensAMinute * cellsAScreen,
      [`/cameras?bbox=${WHOLE_MAP}`]: screensAMinute,
      [`/regions/estimate?bbox=${WHOLE_MAP}`]: screensAMinute,
      '/search?q=mid': keysAMinute,
    };
    for (const [path, needed] of Object.entries(needs)) {
      const { headers } = await http.get(path).expect(200);
      expect(Number(headers['x-ratelimit-remaining'])).toBeGreaterThan(needed);
    }
  });
});
