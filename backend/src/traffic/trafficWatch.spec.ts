import { eventually } from '../../test/server/harness';
import { Log } from '../common/log';
import { readSettings } from '../config/settings';
import { inWorker } from './inWorker';
import { parseFeed } from './parseFeed';
import { TrafficWatch } from './trafficWatch';

jest.mock('./inWorker');

it('matches an unchanged feed again after the matching worker crashes', async () => {
  jest
    .mocked(inWorker)
    .mockRejectedValueOnce(new Error('The worker exited.'))
    .mockResolvedValue({ matchedRows: 1 } as never);
  const reading = { speeds: parseFeed('1,2,30'), measuredAt: new Date() };
  const source = { read: jest.fn().mockResolvedValueOnce(reading).mockResolvedValue(null) };
  const settings = readSettings({ DATABASE_URL: 'postgres://unused', TRAFFIC_REFRESH_S: 0.05 });
  const watch = new TrafficWatch(source, {}, settings, new Log('silent'));
  try {
    await watch.firstReading;
    expect(watch.health.status).toBe('failing');
    await eventually(() => expect(watch.health.status).toBe('live'));
  } finally {
    await watch.stop();
  }
});
