import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { BaseProviders } from './components/Shell/BaseProviders';
import { ServicesContext, useServices } from './contexts/ServicesContext';
import { SessionGate } from './routes/SessionGate';
import type { AppServices } from './services/platform/AppServices';
import { createStore, useAppSelector } from './shared/redux/store';

export function App({ services }: { services: AppServices }): ReactElement {
  const [{ store, persistor }] = useState(() => createStore(services.preferenceStorage));
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <Provider store={store}>
          <PersistGate persistor={persistor}>
            <ThemedApp />
          </PersistGate>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

function ThemedApp(): ReactElement {
  const themePreference = useAppSelector(state => state.preferences.theme);
  return (
    <BaseProviders services={useServices()} themePreference={themePreference}>
      <SessionGate />
    </BaseProviders>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
