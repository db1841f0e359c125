import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { isWebAddress } from '../config/settings';
import { FeedError } from './trafficSource';

const MAX_FEED_MB = 256;

// How long a file must stand unchanged before it counts as fully written.
const SETTLE_MS = 250;
const SETTLE_ATTEMPTS = 20;

/** Tells one edition of the feed from the next. */
export interface Edition {
  id: string;
  measuredAtMs: number;
  etag?: string;
}

/** `bytes` is left out when the edition is the one already held. */
interface Fetched {
  edition: Edition;
  bytes?: Uint8Array;
}

function refuseOverLimit(bytes: number): void {
  if (bytes > MAX_FEED_MB * 1024 * 1024) throw new FeedError(`The feed is over ${MAX_FEED_MB} MB.`);
}

async function editionOfFile(path: string | URL): Promise<Edition> {
  const facts = await stat(path);
  if (!facts.isFile()) throw new FeedError('The feed is not a file.');
  refuseOverLimit(facts.size);
  const { ino, size, ctimeMs, mtimeMs } = facts;
  return { id: `${ino} ${size} ${ctimeMs}`, measuredAtMs: Math.min(mtimeMs, Date.now()) };
}

async function fetchFile(path: string | URL, held?: Edition): Promise<Fetched> {
  for (let attempt = 0; attempt < SETTLE_ATTEMPTS; attempt++) {
    const edition = await editionOfFile(path);
    if (edition.id === held?.id) return { edition: held };
    await sleep(Math.max(0, edition.measuredAtMs + SETTLE_MS - Date.now()));
    const bytes = await readFile(path);
    if ((await editionOfFile(path)).id === edition.id) return { edition, bytes };
  }
  throw new FeedError('The feed is still being written.');
}

async function fetchUrl(url: URL, signal: AbortSignal, held?: Edition): Promise<Fetched> {
  const headers = new Headers(held?.etag ? { 'If-None-Match': held.etag } : {});
  // fetch refuses a URL that holds a login.
  if (url.username) {
    const login = Buffer.from(decodeURIComponent(`${url.username}:${url.password}`));
    headers.set('Authorization', `Basic ${login.toString('base64')}`);
    url.username = url.password = '';
  }
  const response = await fetch(url, { headers, signal });
  if (response.status === 304 && held) return { edition: held };
  if (response.status !== 200) throw new FeedError(`The feed answered ${response.status}.`);

  // With no date, a feed is as old as its last change, so one that has frozen still expires.
  const lastModified = response.headers.get('Last-Modified') ?? '';
  const digest = createHash('sha1').update(lastModified);
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    refuseOverLimit((size += chunk.length));
    digest.update(chunk);
    chunks.push(chunk);
  }
  const id = digest.digest('hex');
  if (id === held?.id) return { edition: held };
  const measuredAtMs = Math.min(Date.parse(lastModified) || Infinity, Date.now());
  const etag = response.headers.get('ETag') ?? undefined;
  return { edition: { id, measuredAtMs, etag }, bytes: Buffer.concat(chunks) };
}

export async function fetchFeed(
  location: string,
  signal: AbortSignal,
  held?: Edition,
): Promise<Fetched> {
  try {
    if (isWebAddress(location)) return await fetchUrl(new URL(location), signal, held);
    return await fetchFile(/^file:/i.test(location) ? new URL(location) : location, held);
  } catch (error) {
    if (error instanceof FeedError || signal.aborted) throw error;
    const { code } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
    throw new FeedError(
      code === 'ENOENT'
        ? 'The feed file is missing.'
        : `The feed cannot be read (${code ?? 'no reply'}).`,
    );
  }
}
