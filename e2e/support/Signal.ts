import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';

/** The phone's connection to the backend, which a test can cut. The app itself stays installed. */
export class Signal {
  private state: 'up' | 'cut' | 'dead' = 'up';
  private bytesLeft = Infinity;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((socket) => this.accept(socket));

  private constructor(private backendUrl: string) {}

  static async to(backendUrl: string) {
    const signal = new Signal(backendUrl);
    await once(signal.server.listen(0, '127.0.0.1'), 'listening');
    return signal;
  }

  get url() {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  /** Every request fails at once. */
  cut() {
    this.become('cut');
  }

  /** Connections open, and nothing ever answers. */
  deaden() {
    this.become('dead');
  }

  /** Lets this much more arrive, and then nothing. */
  stallAfter(bytes: number) {
    this.bytesLeft = bytes;
  }

  restore(backendUrl = this.backendUrl) {
    this.bytesLeft = Infinity;
    this.backendUrl = backendUrl;
    this.become('up');
  }

  close() {
    this.cut();
    this.server.close();
  }

  private become(state: Signal['state']) {
    this.state = state;
    for (const socket of this.sockets) socket.destroy();
  }

  private accept(socket: Socket) {
    this.sockets.add(socket.setNoDelay());
    socket.on('close', () => this.sockets.delete(socket)).on('error', () => socket.destroy());
    if (this.state === 'cut') socket.destroy();
    if (this.state !== 'up') return;
    const { hostname, port } = new URL(this.backendUrl);
    const backend = connect({ port: Number(port), host: hostname, noDelay: true });
    const rationed = new Transform({
      transform: (chunk: Buffer, _encoding, done) => {
        const allowed = chunk.subarray(0, this.bytesLeft);
        this.bytesLeft -= allowed.length;
        done(null, allowed);
      },
    });
    pipeline(socket, backend, rationed, socket, () => socket.destroy());
  }
}
