import type { ApiTransport } from '../types';

/** The system's HTTP client otherwise writes responses to an unencrypted cache directory. */
export function disableHttpCache(transport: ApiTransport): ApiTransport {
  return {
    ...transport,
    sendRequest: config =>
      transport.sendRequest({
        ...config,
        headers: config.headers.concat({ 'Cache-Control': 'no-store' }),
      }),
  };
}
