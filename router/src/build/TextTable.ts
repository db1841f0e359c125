import { Column, sharedCopy } from '../graph/arrays';
import type { RoadGraph } from '../graph/layout';

/** Collects values as JSON, storing each distinct text once. */
export class TextTable {
  private readonly ids = new Map<string, number>();
  private readonly texts: string[] = [];

  constructor() {
    this.add(null);
  }

  add(value: unknown): number {
    const text = JSON.stringify(value ?? null);
    let id = this.ids.get(text);
    if (id === undefined) this.ids.set(text, (id = this.texts.push(text) - 1));
    return id;
  }

  parse<T>(id: number): T {
    return JSON.parse(this.texts[id]);
  }

  pack(): Pick<RoadGraph, 'textStart' | 'textBytes'> {
    const starts = new Column(Uint32Array);
    const bytes = new Column(Uint8Array);
    const encoder = new TextEncoder();
    for (const text of this.texts) {
      const start = bytes.length;
      starts.push(start);
      encoder.encodeInto(text, bytes.extend(Buffer.byteLength(text)).subarray(start));
    }
    starts.push(bytes.length);
    return {
      textStart: sharedCopy(Uint32Array, starts.view()),
      textBytes: sharedCopy(Uint8Array, bytes.view()),
    };
  }
}
