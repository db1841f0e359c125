import 'reflect-metadata';

import { availableParallelism } from 'node:os';

import { plainToInstance, Type } from 'class-transformer';
import {
  IsDefined,
  IsIn,
  isIP,
  IsOptional,
  Matches,
  ValidateIf,
  validateSync,
} from 'class-validator';

import { Satisfies } from '../common/validation';

export type RawSettings = Readonly<Record<string, string | number | undefined>>;

/** A fault in how the server is set up. Its message is meant for the operator. */
export class SettingsError extends Error {}

const LOG_LEVELS = ['silent', 'error', 'warn', 'info'] as const;
const NAMED_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];
const MAX_DEFAULT_WORKERS = 4;

export const splitList = (text: string): string[] => text.split(/[\s,]+/).filter(Boolean);

function isNetwork(text: string): boolean {
  const [address, prefix = '1'] = text.split('/');
  const bits = Number(prefix);
  const isRange = isIP(address) && bits >= 1 && bits <= (isIP(address, 4) ? 32 : 128);
  return isRange || NAMED_NETWORKS.includes(text);
}

export const isWebAddress = (text: string): boolean =>
  /^https?:\/\//i.test(text) && URL.canParse(text);

function NumberSetting(min: number, max: number, { whole = true } = {}): PropertyDecorator {
  const isValid = (value: number): boolean =>
    value >= min && value <= max && (!whole || Number.isInteger(value));
  const rule = `a ${whole ? 'whole ' : ''}number from ${min} to ${max}`;
  return (target, name) => {
    Type(() => Number)(target, name);
    Satisfies(isValid, rule)(target, name);
  };
}

export class Settings {
  @Matches(/^postgres(ql)?:\/\//, {
    message: "DATABASE_URL must be PostgreSQL's address, such as postgres://user@host/wide_berth",
  })
  readonly DATABASE_URL!: string;

  @NumberSetting(1, 200)
  readonly DATABASE_POOL_SIZE: number = 10;

  @NumberSetting(0, 65535)
  readonly PORT: number = 3000;

  @Matches(/^[\w.:-]+$/, { message: 'HOST must be a host name or an IP address' })
  readonly HOST: string = '127.0.0.1';

  @ValidateIf((settings: Settings) => settings.TLS_KEY_FILE !== undefined)
  @IsDefined({ message: 'TLS_CERT_FILE must be set along with TLS_KEY_FILE' })
  readonly TLS_CERT_FILE?: string;

  @ValidateIf((settings: Settings) => settings.TLS_CERT_FILE !== undefined)
  @IsDefined({ message: 'TLS_KEY_FILE must be set along with TLS_CERT_FILE' })
  readonly TLS_KEY_FILE?: string;

  @Satisfies(
    (text: string) => splitList(text).every(isNetwork),
    `a list of the proxies' IP addresses or ranges, or of ${NAMED_NETWORKS.join(', ')}`,
  )
  readonly TRUSTED_PROXIES: string = '';

  @Satisfies(
    (text: string) => text === '*' || splitList(text).every(isWebAddress),
    '* or a list of origins, such as https://app.example.org',
  )
  readonly CORS_ORIGINS: string = '*';

  @NumberSetting(1, Number.MAX_SAFE_INTEGER)
  readonly RATE_LIMIT_PER_MINUTE: number = 120;

  @NumberSetting(1, 256)
  readonly PLAN_WORKERS: number = Math.min(MAX_DEFAULT_WORKERS, availableParallelism() - 1) || 1;

  @NumberSetting(0.001, 60, { whole: false })
  readonly PLAN_DEADLINE_S: number = 8;

  @NumberSetting(0.05, 600, { whole: false })
  readonly MAP_CHECK_S: number = 2;

  @IsOptional()
  @Satisfies(
    (text: string) => !text.includes('://') || text.startsWith('file:///') || isWebAddress(text),
    'a file path or an http(s) URL',
  )
  readonly TRAFFIC_FEED?: string;

  @NumberSetting(0.05, 3600, { whole: false })
  readonly TRAFFIC_REFRESH_S: number = 15;

  @NumberSetting(1, 86400)
  readonly TRAFFIC_MAX_AGE_S: number = 900;

  @IsIn(LOG_LEVELS)
  readonly LOG_LEVEL: (typeof LOG_LEVELS)[number] = 'info';
}

/** Checks every setting and names all the faults at once. A blank value counts as unset. */
export function readSettings(raw: RawSettings): Settings {
  const given = Object.entries(raw)
    .map(([name, value]) => [name, String(value ?? '').trim()])
    .filter(([, value]) => value !== '');
  const settings = plainToInstance(Settings, Object.fromEntries(given) as object);
  const faults = validateSync(settings, { whitelist: true }).flatMap(({ constraints = {} }) =>
    Object.values(constraints),
  );
  if (faults.length > 0) throw new SettingsError(faults.map((fault) => `${fault}.`).join('\n'));
  return settings;
}
