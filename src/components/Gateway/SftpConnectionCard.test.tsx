import { screen } from '@testing-library/react-native';
import { FakeApi } from '../../../dev/fakes/FakeApi';
import { fill, press, renderSignedInApp } from '../../../dev/testing/renderApp';

test('fills in the fingerprint that the server presents', async () => {
  const fingerprint = `SHA256:${'A'.repeat(43)}`;
  const api = new FakeApi();
  api.addRoute('GET /gateways/sftp/labs', () => ({}));
  api.addRoute('POST /gateways/host-key', () => ({ fingerprint }));
  await renderSignedInApp(api);
  await press('Settings', 'tab');
  await press(/^Connections/);
  await press('Set up connection: Lab results');
  await fill('Server', 'sftp.example.com');

  await press('Get fingerprint from server');

  expect(await screen.findByDisplayValue(fingerprint)).toBeOnTheScreen();
});
