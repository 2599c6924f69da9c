import { screen } from '@testing-library/react-native';
import { FakeApi } from '../../../dev/fakes/FakeApi';
import { press, renderSignedInApp, setWindowSize } from '../../../dev/testing/renderApp';

async function openBannerOnSmallPhone() {
  setWindowSize(320, 640);
  const api = new FakeApi();
  const clientId = api.store.save('clients', {
    type: 'prenatal',
    lastName: 'Brandt',
    bloodType: 'A+',
    hasNoKnownAllergies: true,
  });
  api.store.save('episodes', { clientId, status: 'active', gbsStatus: 'positive' });
  await renderSignedInApp(api);
  await press(/Brandt/);
  return screen.findByLabelText('Safety information');
}

test('a small phone shows only the allergy status and the warnings', async () => {
  const banner = await openBannerOnSmallPhone();

  expect(banner).toHaveTextContent('No known allergiesGBS positive2 more');
});

test('one tap shows the routine facts', async () => {
  const banner = await openBannerOnSmallPhone();

  await press('2 more');

  expect(banner).toHaveTextContent(/A positive/);
});
