import { screen, waitFor } from '@testing-library/react-native';
import { FakeApi } from '../../../dev/fakes/FakeApi';
import { fill, press, renderSignedInApp } from '../../../dev/testing/renderApp';

async function saveDuplicate() {
  const api = new FakeApi();
  api.store.save('clients', {
    type: 'primary',
    firstName: 'María',
    lastName: 'López',
    dob: '1990-03-01',
  });
  await renderSignedInApp(api);
  await press('Add client');
  await fill('First name', 'Maria');
  await fill('Last name', 'Lopez');
  await fill('Birth date', '03/01/1990');
  await press('Save client');
  await screen.findByText('Already a client?');
  return api;
}

test('the duplicate warning opens the existing chart', async () => {
  await saveDuplicate();

  await press(/María López/);

  expect(await screen.findByRole('heading', { name: 'María López' })).toBeOnTheScreen();
});

test('the form keeps its input while the existing chart is open', async () => {
  await saveDuplicate();
  await press(/María López/);
  await screen.findByRole('heading', { name: 'María López' });

  await press('Back');

  expect(await screen.findByLabelText('Last name')).toHaveDisplayValue('Lopez');
});

test('"Add anyway" creates a second client', async () => {
  const api = await saveDuplicate();

  await press('Add anyway');

  await waitFor(() => expect(api.store.listRecords('clients')).toHaveLength(2));
});
