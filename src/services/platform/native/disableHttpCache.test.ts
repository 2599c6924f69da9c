import { createApiClient } from '../../api/client';
import { disableHttpCache } from './disableHttpCache';

test("forbids caching and keeps the request's other headers", async () => {
  const sendRequest = jest.fn(async () => ({ status: 200, headers: {} }));

  await createApiClient(disableHttpCache({ sendRequest }), 'https://pinard.test', 'token').get('/');

  expect(sendRequest.mock.lastCall[0].headers.toJSON()).toMatchObject({
    Authorization: 'Bearer token',
    'Cache-Control': 'no-store',
  });
});
