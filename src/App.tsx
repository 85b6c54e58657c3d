import { memoize } from 'es-toolkit';
import { Suspense, use, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { AppShell } from './components/shell/AppShell';
import { RenderFailure } from './components/shell/RenderFailure';
import { ServicesContext } from './contexts/ServicesContext';
import type { AppServices } from './services/appServices';
import { startListeners } from './store/listeners';
import { createRuntime, type AppRuntime } from './store/store';
import { lightColors } from './theme';

interface AppProps {
  services: AppServices;
}

// One runtime serves the whole process. Android unmounts the React tree when it destroys the
// activity, while a background trip or an SOS must continue.
const startRuntime = memoize(async (services: AppServices): Promise<AppRuntime> => {
  const runtime = await createRuntime(services);
  startListeners(runtime);
  return runtime;
});

function RehydratedApp({ services }: AppProps): ReactElement {
  const { store } = use(startRuntime(services));
  return (
    <Provider store={store}>
      <AppShell />
    </Provider>
  );
}

/** An entry point renders this inside its safe area provider. */
export function App({ services }: AppProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <ErrorBoundary FallbackComponent={RenderFailure}>
          <Suspense>
            <RehydratedApp services={services} />
          </Suspense>
        </ErrorBoundary>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  // The launch screen's colour shows until the store has rehydrated.
  root: { flex: 1, backgroundColor: lightColors.brand },
});
