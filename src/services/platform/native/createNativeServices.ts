import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Config from 'react-native-config';
import { getDeviceName, getModel } from 'react-native-device-info';
import type { AppServices } from '../AppServices';
import { networkTransport } from '../networkTransport';
import { createCrashReporter } from './crashReporter';
import { disableHttpCache } from './disableHttpCache';
import { nativeHashing } from './hashing';
import { NativeDatePicker } from './NativeDatePicker';
import { requireHttps } from './requireHttps';
import { nativeSecureStorage } from './secureStorage';
import { nativeSql } from './sql';
import { createNativeFileServices } from './fileServices';
import { createNativePdfViewServices } from './pdfViewServices';
import { createNativeNotificationServices } from './notificationServices';
import { createNativeKeepAwakeServices } from './keepAwakeServices';

/** Android answers "unknown" when the device has no name that the app may read. */
async function getDeviceLabel(): Promise<string> {
  const name = await getDeviceName();
  return name === 'unknown' ? getModel() : name;
}

export function createNativeServices(): AppServices {
  // The default reachability check calls a third-party host; a sync request is the real test.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    ...createNativeFileServices(),
    ...createNativePdfViewServices(),
    ...createNativeNotificationServices(),
    ...createNativeKeepAwakeServices(),
    sql: nativeSql,
    secureStorage: nativeSecureStorage,
    preferenceStorage: createAsyncStorage('preferences'),
    hashing: nativeHashing,
    connectivity: {
      subscribe: listener =>
        NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    },
    deviceIdentity: { getLabel: getDeviceLabel },
    crashReporter: createCrashReporter(Config.BUGSNAG_API_KEY),
    clock: { now: Date.now },
    transport: disableHttpCache(__DEV__ ? networkTransport : requireHttps(networkTransport)),
    DatePicker: NativeDatePicker,
    defaultServerUrl: Config.SERVER_URL ?? '',
  };
}
