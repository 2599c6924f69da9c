import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../src/App';
import { createInMemoryServices } from '../fakes/createInMemoryServices';
import { FAKE_PASSWORD, FakeApi } from '../fakes/FakeApi';

const PIN = '246810';

/** Call it before rendering. It lasts until the end of the test file. */
export function setWindowSize(width: number, height: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), width, height } });
}

export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
}

export async function fill(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function enterPin(pin = PIN) {
  for (const digit of pin) {
    await press(digit);
  }
}

/** Renders the app at the sign-in screen. Passing `services` again simulates a restart. */
export async function renderApp(api = new FakeApi(), services = createInMemoryServices(api)) {
  await render(<App services={services} />);
  return { api, services };
}

export async function submitCredentials(email: string, password = FAKE_PASSWORD) {
  await fill('Email', email);
  await fill('Password', password);
  await press('Sign in');
}

/** Renders the app on a new device, in the medium layout, and signs in as the owner. */
export async function renderSignedInApp(api = new FakeApi()) {
  const app = await renderApp(api);
  await submitCredentials(api.owner.email);
  await enterPin();
  await screen.findByText('Enter it again');
  await enterPin();
  await screen.findByRole('button', { name: 'Add client' });
  return app;
}
