import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { AppProviders } from './libs/core/providers/AppProviders';
import type { Services } from './libs/core/services';
import { createAppStore } from './libs/redux/store';
import { RootNavigation } from './src/navigation/RootNavigation';
import { ErrorBoundary } from './src/screens/Recovery/ErrorBoundary';
import { StorageGate } from './src/screens/Recovery/StorageGate';

export function App({ services }: { services: Services }): ReactElement {
  const [{ store, persistor }, setAppStore] = useState(() =>
    createAppStore(services),
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppProviders services={services} store={store}>
            <ErrorBoundary>
              <StorageGate
                persistor={persistor}
                onReload={() => setAppStore(createAppStore(services))}
              >
                <RootNavigation />
              </StorageGate>
            </ErrorBoundary>
          </AppProviders>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
