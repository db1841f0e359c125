export interface SpeechService {
  /** Speaks in British English. Resolves once finished or stopped, and rejects if speech fails. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}
