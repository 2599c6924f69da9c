import { ApiError } from '../../api/client';
import type { ApiTransport } from '../types';

/** iOS exempts IP addresses and WebSockets from its own cleartext ban, so the app enforces it. */
export function requireHttps(transport: ApiTransport): ApiTransport {
  return {
    ...transport,
    sendRequest: config =>
      config.baseURL?.startsWith('https://')
        ? transport.sendRequest(config)
        : Promise.reject(new ApiError('insecure_address')),
  };
}
