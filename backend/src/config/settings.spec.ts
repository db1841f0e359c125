import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { readSettings } from './settings';

const DATABASE_URL = 'postgres://someone:secret@db/wide_berth';

it('needs only the database, and takes blank values as unset', () => {
  const settings = readSettings({ DATABASE_URL, PORT: ' 8080 ', TRAFFIC_FEED: '', PATH: '/bin' });
  expect(settings).toMatchObject({ PORT: 8080, HOST: '127.0.0.1', RATE_LIMIT_PER_MINUTE: 120 });
  expect(settings.TRAFFIC_FEED).toBeUndefined();
  expect(settings).not.toHaveProperty('PATH');
});

it('names every fault at once', () => {
  expect(() => readSettings({ PORT: 'http', PLAN_WORKERS: 1.5 })).toThrow(
    /DATABASE_URL.*\nPORT must be a whole number from 0 to 65535.\nPLAN_WORKERS/,
  );
});

it.each([
  [{ DATABASE_URL: 'mysql://someone:secret@db' }, 'DATABASE_URL'],
  [{ RATE_LIMIT_PER_MINUTE: 0 }, 'RATE_LIMIT_PER_MINUTE'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'TLS_KEY_FILE'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES'],
  [{ TRUSTED_PROXIES: '10.0.0.0/33' }, 'TRUSTED_PROXIES'],
  [{ CORS_ORIGINS: 'example.org' }, 'CORS_ORIGINS'],
  [{ TRAFFIC_FEED: 'ftp://someone:secret@feed/speeds.csv' }, 'TRAFFIC_FEED'],
  [{ LOG_LEVEL: 'loud' }, 'LOG_LEVEL'],
])('refuses %j without repeating it', (wrong, name) => {
  const read = () => readSettings({ DATABASE_URL, ...wrong });
  expect(read).toThrow(new RegExp(`^${name} must`));
  expect(read).not.toThrow('secret');
});

it('has the defaults that the example file shows', () => {
  const example = readFileSync(join(__dirname, '../../.env.example'), 'utf8');
  const shown = parseEnv(example.replace(/^# (?=[A-Z_]+=.)/gm, ''));
  expect(Object.keys(shown).length).toBeGreaterThan(8);
  expect(readSettings({ ...shown, DATABASE_URL })).toEqual(readSettings({ DATABASE_URL }));
});
