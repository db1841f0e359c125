import { type Prompt, PROMPT_KINDS } from '@wide-berth/core';

import type { SpeechService } from '../../services/speech';

const MAX_WAIT_MS = 30_000;
/** A phone call can silence the speech engine without a word, so no prompt is waited on for ever. */
const SLOWEST_SPEECH = { startMs: 4000, perLetterMs: 120 };

interface Waiting extends Prompt {
  queuedAtMs: number;
}

const rankOf = ({ kind }: Pick<Prompt, 'kind'>): number => PROMPT_KINDS.indexOf(kind);
const isUrgent = (prompt: Prompt): boolean => rankOf(prompt) <= rankOf({ kind: 'turn' });

/**
 * Says one thing at a time, the most urgent first. A turn or a danger is never cut short, and cuts
 * in on anything else, which is then said again. Whatever has gone stale is dropped.
 */
export class VoiceQueue {
  private waiting: Waiting[] = [];
  private current: Waiting | null = null;
  private cutShort = false;
  private atM = 0;

  constructor(private readonly speech: SpeechService) {}

  add(prompts: readonly Prompt[]): void {
    const { current } = this;
    if (current && !this.cutShort && !isUrgent(current) && prompts.some(isUrgent)) {
      this.waiting.unshift(current);
      this.interrupt();
    }
    for (const prompt of prompts) {
      const pending = current && !this.cutShort ? [current, ...this.waiting] : this.waiting;
      if (pending.some(({ topic }) => topic === prompt.topic)) continue;
      this.waiting.push({ ...prompt, queuedAtMs: Date.now() });
    }
    this.waiting.sort((a, b) => rankOf(a) - rankOf(b));
    if (!current) void this.speakAll();
  }

  moveTo(atM: number): void {
    this.atM = atM;
  }

  /** Drops what belongs to a place on the route, for when the vehicle or the route has changed. */
  leaveRoute(): void {
    this.waiting = this.waiting.filter(({ staleAtM }) => staleAtM === undefined);
    if (this.current?.staleAtM !== undefined) this.interrupt();
  }

  silence(): void {
    this.waiting = [];
    if (this.current) this.interrupt();
  }

  private interrupt(): void {
    this.cutShort = true;
    this.speech.stop().catch(() => undefined);
  }

  private async speakAll(): Promise<void> {
    for (let next = this.waiting.shift(); next; next = this.waiting.shift()) {
      const { staleAtM = Infinity, queuedAtMs, text } = next;
      if (this.atM > staleAtM || Date.now() - queuedAtMs > MAX_WAIT_MS) continue;
      this.current = next;
      this.cutShort = false;
      await this.speak(text);
    }
    this.current = null;
  }

  /** Never rejects: when speech fails, the banner carries on alone. */
  private speak(text: string): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(
        () => {
          this.interrupt();
          resolve();
        },
        SLOWEST_SPEECH.startMs + text.length * SLOWEST_SPEECH.perLetterMs,
      );
      const finish = (): void => {
        clearTimeout(timer);
        resolve();
      };
      this.speech.speak(text).then(finish, finish);
    });
  }
}
