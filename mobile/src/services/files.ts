/** One flat folder of the app's own files. */
export interface FileService {
  list(): Promise<string[]>;
  /** Null when there is no such file. */
  size(name: string): Promise<number | null>;
  /** Gives fewer bytes where the file ends sooner. */
  readRange(name: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the file if need be. Once it resolves, the bytes survive the app being killed. */
  append(name: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when there is no such file. */
  remove(name: string): Promise<void>;
  freeBytes(): Promise<number>;
}
