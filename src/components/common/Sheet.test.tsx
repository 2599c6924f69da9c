import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, View } from 'react-native';
import { AlertProvider, useShowAlert } from '../../contexts/AlertContext';
import { BaseProviders } from '../Shell/BaseProviders';
import { Coverable } from './Coverable';
import { Sheet } from './Sheet';
import { TextBox } from './TextBox';

function GuardedSheet() {
  const showAlert = useShowAlert();
  return (
    <Sheet title="Vitals" onClose={() => showAlert({ title: 'Discard?' })}>
      <TextBox label="Pulse" inputMode="numeric" />
    </Sheet>
  );
}

function Providers({ children }) {
  return (
    <BaseProviders services={{}} themePreference="light">
      <AlertProvider>{children}</AlertProvider>
    </BaseProviders>
  );
}

function getHostElement(type) {
  return screen.container.queryAll(element => element.type === type)[0];
}

async function focusBoxAt(y) {
  jest.spyOn(ScrollView.prototype, 'getInnerViewRef').mockReturnValue({});
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_, report) => report(0, y, 200, 48));
  await render(<GuardedSheet />, { wrapper: Providers });
  await fireEvent(screen.getByLabelText('Pulse'), 'focus');
  await fireEvent(getHostElement('RCTScrollView'), 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });
  await act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));
}

afterEach(() => {
  Platform.OS = 'ios';
  jest.clearAllMocks();
});

test("Android's back button closes an alert over a sheet instead of repeating it", async () => {
  Platform.OS = 'android';
  await render(<GuardedSheet />, { wrapper: Providers });
  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  await fireEvent(getHostElement('Modal'), 'requestClose');

  expect(screen.queryByText('Discard?')).toBeNull();
});

test('scrolls a focused box that the keyboard covers into view', async () => {
  await focusBoxAt(500);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 280 });
});

test('does not scroll to a focused box that is above the keyboard', async () => {
  await focusBoxAt(100);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('shows no sheet above the lock screen', async () => {
  await render(
    <Coverable isCovered>
      <GuardedSheet />
    </Coverable>,
    { wrapper: Providers },
  );

  expect(screen.queryByText('Vitals', { includeHiddenElements: true })).toBeNull();
});
