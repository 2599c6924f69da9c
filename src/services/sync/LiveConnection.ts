import type { ApiTransport, Socket } from '../platform/types';
import { calculateRetryDelay } from './backoff';

interface LiveConnectionOptions {
  transport: ApiTransport;
  serverUrl: string;
  token: string;
  /** Called on connecting and after each commit on the server. Only staff are told the `version`. */
  onCommit(version?: number): void;
}

/** Keeps a WebSocket open between `open` and `close`, reconnecting with backoff. */
export class LiveConnection {
  private socket: Socket | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: LiveConnectionOptions) {}

  open(): void {
    if (this.socket) {
      return;
    }
    clearTimeout(this.retryTimer);
    const { transport, serverUrl, token, onCommit } = this.options;
    const socket = transport.openSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`, {
      onOpen: () => socket.send(JSON.stringify({ token })),
      onMessage: frame => {
        this.failureCount = 0;
        onCommit(JSON.parse(frame).version);
      },
      onClose: () => {
        if (this.socket !== socket) {
          return;
        }
        this.socket = null;
        this.failureCount += 1;
        this.retryTimer = setTimeout(() => this.open(), calculateRetryDelay(this.failureCount));
        if (this.failureCount === 1) {
          // The server closes the socket of a revoked session; a request learns the reason.
          onCommit();
        }
      },
    });
    this.socket = socket;
  }

  close(): void {
    clearTimeout(this.retryTimer);
    const { socket } = this;
    this.socket = null;
    socket?.close();
  }
}
