import { AxiosError, type AxiosAdapter } from 'axios';
import { Emitter } from '../../src/services/events';
import type {
  ApiTransport,
  Connectivity,
  Socket,
  SocketHandlers,
} from '../../src/services/platform/types';

export const NETWORK_MODES = ['online', 'slow', 'offline'] as const;
export type NetworkMode = (typeof NETWORK_MODES)[number];

const SLOW_DELAY_MS = 3000;

/** Wraps a transport with a switch that delays or cuts it. */
export class SimulatedNetwork implements ApiTransport {
  private readonly modeChanges = new Emitter<NetworkMode>();
  private mode: NetworkMode = 'online';

  constructor(private readonly inner: ApiTransport) {}

  readonly connectivity: Connectivity = {
    subscribe: listener => {
      listener(this.mode !== 'offline');
      return this.modeChanges.subscribe(mode => listener(mode !== 'offline'));
    },
  };

  setMode(mode: NetworkMode): void {
    this.mode = mode;
    this.modeChanges.emit(mode);
  }

  readonly sendRequest: AxiosAdapter = async config => {
    if (this.mode === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS));
    }
    if (this.mode === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return this.inner.sendRequest(config);
  };

  openSocket(url: string, handlers: SocketHandlers): Socket {
    if (this.mode !== 'offline') {
      return this.inner.openSocket(url, handlers);
    }
    queueMicrotask(handlers.onClose);
    return { send: () => undefined, close: () => undefined };
  }
}
