import { readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';

import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { DestinationStream } from 'pino';

import { AppModule } from './app.module';
import { Log } from './common/log';
import { configureApp } from './config/configureApp';
import { drain } from './config/connections';
import { type RawSettings, readSettings, type Settings, SettingsError } from './config/settings';
import { LiveMapService } from './map/liveMap.service';
import type { TrafficSource } from './traffic/trafficSource';

export interface ServerOptions {
  /** Named as in the environment, such as `DATABASE_URL`. `PORT: 0` takes any free port. */
  settings: RawSettings;
  /** Takes the place of `TRAFFIC_FEED`. */
  trafficSource?: TrafficSource;
  /** Takes the place of standard output. */
  logDestination?: DestinationStream;
}

export interface RunningServer {
  url: string;
  /** Lets the requests under way finish, then frees everything. */
  close(): Promise<void>;
}

async function readCertificate({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
}: Settings): Promise<{ cert: Buffer; key: Buffer } | undefined> {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return undefined;
  try {
    const certificate = { cert: await readFile(TLS_CERT_FILE), key: await readFile(TLS_KEY_FILE) };
    createSecureContext(certificate);
    return certificate;
  } catch (error) {
    const { message } = error as Error;
    throw new SettingsError(`TLS_CERT_FILE and TLS_KEY_FILE must be a PEM pair: ${message}`);
  }
}

/**
 * Resolves when the server is listening and has loaded the database's map. With no map or no
 * database it still starts, and answers 503 until they appear.
 */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const settings = readSettings(options.settings);
  const log = new Log(settings.LOG_LEVEL, options.logDestination);
  const root = AppModule.forRoot(settings, log, options.trafficSource);
  const app = await NestFactory.create<NestExpressApplication>(root, {
    httpsOptions: await readCertificate(settings),
    abortOnError: false,
    bodyParser: false,
    logger: false,
  });
  configureApp(app);
  await app.init();
  await app.listen(settings.PORT, settings.HOST).catch(async ({ message }: Error) => {
    await app.close();
    throw new SettingsError(`HOST and PORT must name a free address on this machine: ${message}`);
  });
  const url = await app.getUrl();
  log.info(`Listening on ${url}`);
  await app.get(LiveMapService).start();

  let closing: Promise<void> | undefined;
  return { url, close: () => (closing ??= drain(app.getHttpServer(), () => app.close())) };
}
