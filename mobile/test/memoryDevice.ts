import type { Fix, LatLon } from '@wide-berth/core';

import type { FileService } from '../src/services/files';
import type { FixListener, LocationPermission, LocationService } from '../src/services/location';
import type { NetworkService } from '../src/services/network';
import type { SpeechService } from '../src/services/speech';
import type { KeyValueStorage } from '../src/services/storage';
import type { WakeService } from '../src/services/wake';

export class MemoryStorage implements KeyValueStorage {
  full = false;

  constructor(readonly records: Record<string, string> = {}) {}

  getAllKeys = async () => Object.keys(this.records);
  getItem = async (key: string) => this.records[key] ?? null;
  multiRemove = async (keys: readonly string[]) => keys.forEach((key) => delete this.records[key]);

  async multiSet(pairs: readonly (readonly [string, string])[]) {
    if (this.full) throw new Error('The disk is full.');
    Object.assign(this.records, Object.fromEntries(pairs));
  }
}

export class MemoryFiles implements FileService {
  readonly contents = new Map<string, Uint8Array>();
  capacityBytes = 10e9;

  list = async () => [...this.contents.keys()];
  size = async (name: string) => this.contents.get(name)?.length ?? null;
  remove = async (name: string) => void this.contents.delete(name);
  readRange = async (name: string, offset: number, length: number) =>
    this.contents.get(name)!.slice(offset, offset + length);
  freeBytes = async () =>
    [...this.contents.values()].reduce((free, { length }) => free - length, this.capacityBytes);

  async append(name: string, bytes: Uint8Array) {
    if (bytes.length > (await this.freeBytes())) throw new Error('The disk is full.');
    this.contents.set(
      name,
      new Uint8Array(Buffer.concat([this.contents.get(name) ?? new Uint8Array(), bytes])),
    );
  }
}

export class MemoryNetwork implements NetworkService {
  private online = true;
  private readonly listeners = new Set<(online: boolean) => void>();

  recheck = () => this.setOnline(this.online);

  watch(listener: (online: boolean) => void) {
    this.listeners.add(listener);
    listener(this.online);
    return () => void this.listeners.delete(listener);
  }

  setOnline(online: boolean) {
    this.online = online;
    this.listeners.forEach((listener) => listener(online));
  }
}

export class MemoryLocation implements LocationService {
  permission: LocationPermission = 'granted';
  /** What the driver says to the system's prompt. */
  answer: LocationPermission = 'granted';
  private fix?: Fix;
  private readonly listeners = new Set<FixListener>();

  openSettings = jest.fn(async () => {});
  getPermission = async () => this.permission;
  requestPermission = async () => (this.permission = this.answer);
  track = (onFix: FixListener) => this.watch(onFix);

  async watch(onFix: FixListener) {
    const listener: FixListener = (fix) => onFix(fix);
    this.listeners.add(listener);
    if (this.fix) listener(this.fix);
    return () => void this.listeners.delete(listener);
  }

  moveTo(reading: LatLon & Partial<Fix>) {
    const fix = { timeMs: Date.now(), accuracyM: 5, headingDeg: null, speedMps: null, ...reading };
    this.fix = fix;
    this.listeners.forEach((listener) => listener(fix));
  }
}

export class MemorySpeech implements SpeechService {
  readonly spoken: string[] = [];
  broken = false;

  stop = jest.fn(async () => {});

  async speak(text: string) {
    if (this.broken) throw new Error('There is no voice.');
    this.spoken.push(text);
  }
}

export class MemoryWake implements WakeService {
  held = false;

  hold = async () => void (this.held = true);
  release = async () => void (this.held = false);
}
