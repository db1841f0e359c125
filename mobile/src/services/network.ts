export interface NetworkService {
  /** Reports whether the backend can be reached, so a connection that is up but dead is offline. */
  watch(onChange: (online: boolean) => void): () => void;
  /** Tests the connection now rather than at the next routine check. */
  recheck(): void;
}
