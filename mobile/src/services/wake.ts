export interface WakeService {
  /** Keeps the screen lit until `release`. */
  hold(): Promise<void>;
  release(): Promise<void>;
}
