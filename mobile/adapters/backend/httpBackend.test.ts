import { secureBackendUrl } from './backendUrl';
import { createHttpBackend } from './httpBackend';

const BOX = [-1, 52, -0.9, 52.1];
const never = () => new Promise(() => {});

function backendAnswering(reply) {
  const connection = {
    backendUrl: 'https://backend.test',
    fetch: jest.fn(reply),
    onUnreachable: jest.fn(),
  };
  return { ...connection, backend: createHttpBackend(connection) };
}
const json = (status, body) => async () => ({ status, ok: status < 300, json: async () => body });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('search text stays text in the query', async () => {
  const { backend, fetch } = backendAnswering(json(200, []));
  await backend.search({ text: 'Fox & Hounds #1 100%' });
  expect([...new URL(fetch.mock.calls[0][0]).searchParams]).toEqual([
    ['q', 'Fox & Hounds #1 100%'],
  ]);
});

test.each([
  [json(422, { code: 'outside_uk' }), 'outside_uk', 0],
  [json(422, { code: 'unheard_of' }), 'failed', 0],
  [json(429), 'busy', 0],
  [json(503), 'busy', 0],
  [json(500), 'failed', 0],
  [() => Promise.reject(new TypeError('Network request failed')), 'offline', 1],
])('reply %# fails with its own reason', async (reply, failure, rechecks) => {
  const { backend, onUnreachable } = backendAnswering(reply);
  await expect(backend.cameras(BOX)).rejects.toMatchObject({ failure });
  expect(onUnreachable).toHaveBeenCalledTimes(rechecks);
});

test('the 10 s timeout covers the body as well as the headers', async () => {
  const { backend, fetch } = backendAnswering(
    () => new Promise((resolve) => setTimeout(resolve, 6000, { ok: true, json: never })),
  );
  const outcome = jest.fn();
  backend.roads(BOX, 'full').catch(outcome);
  await jest.advanceTimersByTimeAsync(9999);
  expect(outcome).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(outcome.mock.calls[0][0].failure).toBe('timeout');
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

describe('a region download', () => {
  const streaming = (status, read) => async () => ({
    ok: true,
    status,
    headers: new Headers({ ETag: '"v2"', 'Content-Length': '70' }),
    body: { getReader: () => ({ read }) },
  });

  test('may be slow, but not stalled', async () => {
    const slowChunk = () => new Promise((resolve) => setTimeout(resolve, 9000, { value: [1] }));
    const read = jest.fn(never).mockImplementationOnce(slowChunk).mockImplementationOnce(slowChunk);
    const download = await backendAnswering(streaming(200, read)).backend.regions.download(BOX);
    const outcomes = [];
    for (let i = 0; i < 3; i++) {
      outcomes.push(download.read().catch(({ failure }) => failure));
      await jest.advanceTimersByTimeAsync(10_000);
    }
    expect(await Promise.all(outcomes)).toEqual([[1], [1], 'timeout']);
  });

  test('fails when the response has no Content-Length', async () => {
    const { backend } = backendAnswering(async () => ({ ok: true, headers: new Headers() }));
    await expect(backend.regions.download(BOX)).rejects.toMatchObject({ failure: 'failed' });
  });

  test.each([
    [206, { startOffset: 30, totalBytes: 100 }],
    [200, { startOffset: 0, totalBytes: 70 }],
  ])('resumed and answered with %s starts where the server says', async (status, expected) => {
    const { backend, fetch } = backendAnswering(streaming(status, never));
    expect(await backend.regions.download(BOX, { offset: 30, etag: '"v1"' })).toMatchObject(
      expected,
    );
    expect(fetch.mock.calls[0][1].headers).toEqual({ Range: 'bytes=30-', 'If-Range': '"v1"' });
  });
});

test('a release takes HTTPS, or HTTP on this device only', () => {
  expect(secureBackendUrl(' https://api.example.org/ ')).toBe('https://api.example.org');
  expect(secureBackendUrl('http://127.0.0.1:3000')).toBe('http://127.0.0.1:3000');
  expect(() => secureBackendUrl('http://localhost.example.org')).toThrow('https://');
  expect(() => secureBackendUrl(undefined)).toThrow('EXPO_PUBLIC_BACKEND_URL');
});
