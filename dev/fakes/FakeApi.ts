import { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';
import { createId } from '../../src/domain/ids';
import type { ErrorDetail, Schemas } from '../../src/domain/records';
import type { PushItem } from '../../src/services/api/sync';
import type {
  ApiTransport,
  Connectivity,
  Socket,
  SocketHandlers,
} from '../../src/services/platform/types';
import { FakeRecordStore } from './FakeRecordStore';
import { addAccessEventRoute } from './practiceRoutes';
import { SimulatedNetwork, type NetworkMode } from './SimulatedNetwork';

export const FAKE_PASSWORD = 'fake-password';

export class FakeRefusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorDetail['code'],
  ) {
    super(code);
  }
}

export interface FakeRequest<Body> {
  body: Body;
  path: string;
  params: Record<string, string | number>;
}

/** The server's endpoints in memory, for one practice with one user. */
export class FakeApi implements ApiTransport {
  readonly store = new FakeRecordStore();
  readonly practiceId = createId();
  readonly owner = { id: createId(), name: 'Rosa Mendel', email: 'rosa@example.com' };
  /** While set, every request is refused with it. */
  refusal: FakeRefusal | null = null;
  /** Returns the error with which a pushed item is rejected. */
  rejectItem: (item: PushItem) => ErrorDetail | undefined = () => undefined;
  pageSize = 1000;
  deviceId = createId();

  private readonly routes: [RegExp, (request: FakeRequest<never>) => unknown][] = [];
  readonly accessEvents = addAccessEventRoute(this);
  private readonly network = new SimulatedNetwork({
    sendRequest: config => this.answerRequest(config),
    openSocket: (_, handlers) => ({
      send: () => undefined,
      close: this.store.commits.subscribe(version =>
        handlers.onMessage(JSON.stringify({ version })),
      ),
    }),
  });
  readonly connectivity: Connectivity = this.network.connectivity;
  readonly sendRequest: AxiosAdapter = this.network.sendRequest;

  constructor() {
    const { id, ...owner } = this.owner;
    this.store.save(
      'practices',
      { name: 'Riverbend Midwifery', timezone: 'America/New_York', units: 'us' },
      this.practiceId,
    );
    this.store.save('users', { ...owner, roles: ['admin', 'provider'] }, id);
    this.addAuthRoutes();
    this.addSyncRoutes();
  }

  setNetworkMode(mode: NetworkMode): void {
    this.network.setMode(mode);
  }

  openSocket(url: string, handlers: SocketHandlers): Socket {
    return this.network.openSocket(url, handlers);
  }

  /** `route` is a method and a path, such as `PUT /files/{id}`. A later route replaces an earlier. */
  addRoute<Body>(route: string, handle: (request: FakeRequest<Body>) => unknown): void {
    this.routes.unshift([new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`), handle]);
  }

  private readonly answerRequest: AxiosAdapter = async config => {
    const path = config.url ?? '';
    const handle = this.routes.find(([pattern]) =>
      pattern.test(`${config.method?.toUpperCase()} ${path}`),
    )?.[1];
    const response: AxiosResponse = {
      config,
      status: 200,
      statusText: '',
      headers: {},
      data: null,
    };
    try {
      if (this.refusal || !handle) {
        throw this.refusal ?? new FakeRefusal(404, 'not_found');
      }
      const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      const data = await handle({ body: body as never, path, params: config.params ?? {} });
      return { ...response, data: data instanceof ArrayBuffer ? data : JSON.stringify(data) };
    } catch (error) {
      if (!(error instanceof FakeRefusal)) {
        throw error;
      }
      const data: Schemas['ErrorResponse'] = {
        error: { code: error.code, message: error.message },
      };
      throw new AxiosError(error.message, undefined, config, null, {
        ...response,
        status: error.status,
        data,
      });
    }
  };

  private addAuthRoutes(): void {
    this.addRoute<Schemas['LoginRequest']>(
      'POST /auth/login',
      ({ body }): Schemas['LoginResponse'] => {
        if (body.email !== this.owner.email || body.password !== FAKE_PASSWORD) {
          throw new FakeRefusal(401, 'invalid_credentials');
        }
        this.deviceId = this.store.save('devices', { label: body.deviceLabel });
        return {
          token: 'token',
          practices: [
            { id: this.practiceId, name: 'Riverbend Midwifery', roles: ['admin', 'provider'] },
          ],
        };
      },
    );
    this.addRoute('POST /auth/practice', (): Schemas['SelectPracticeResponse'] => ({
      token: 'token',
      userId: this.owner.id,
      userName: this.owner.name,
      deviceId: this.deviceId,
    }));
    this.addRoute('POST /auth/logout', () => null);
  }

  private addSyncRoutes(): void {
    this.addRoute<{ items: PushItem[] }>(
      'POST /sync/push',
      ({ body }): Schemas['PushResponse'] => ({
        checkpoint: '',
        results: body.items.map(item => {
          const error = this.rejectItem(item);
          if (!error) {
            this.store.storeItem(item, this.deviceId);
          }
          return { id: item.id, status: error ? 'rejected' : 'applied', error };
        }),
      }),
    );
    this.addRoute('GET /sync/pull', ({ params }): Schemas['PullResponse'] => {
      const remaining = this.store.listChanges(Number(params.since));
      const changes = remaining.slice(0, this.pageSize);
      return {
        changes,
        cursor: changes.at(-1)?.record.version ?? Number(params.since),
        hasMore: remaining.length > changes.length,
        checkpoint: '',
        serverTime: new Date().toISOString(),
      };
    });
    this.addRoute('GET /sync/audit', ({ params }): Schemas['AuditResponse'] => ({
      events: this.store.events.slice(Number(params.since)),
      cursor: this.store.events.length,
      checkpoint: '',
      hasMore: false,
    }));
  }
}
