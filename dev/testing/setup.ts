import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// React Native's mock reports 200% text, which would select the compact layout.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
configure({ asyncUtilTimeout: 20_000 });

// Sync and queries update the screen between a test's steps, as they do on a device.
const BACKGROUND_UPDATE_WARNING = /not wrapped in act|not configured to support act/;
let consoleMessages: string[] = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['warn', 'error'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...parts) => consoleMessages.push(format(...parts)));
  }
});

// Missing translations and CSS that React Native lacks are reported on the console.
afterEach(() => {
  const unexpectedMessages = consoleMessages.filter(
    message => !BACKGROUND_UPDATE_WARNING.test(message),
  );
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n')}`);
  }
});
