import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './src/components/feedback/ErrorBoundary';
import { ServicesContext } from './src/hooks/useServices';
import { AppNavigation } from './src/navigation/AppNavigation';
import { openStore, type AppStore } from './src/redux/store';
import type { Services } from './src/services/services';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ErrorBoundary onError={services.device.hideSplashScreen}>
          <ServicesContext value={services}>
            <StoreLoader services={services} />
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const storeByServices = new WeakMap<Services, Promise<AppStore>>();

/**
 * Android remounts App in the same runtime when it recreates the activity. A second store would
 * open a second socket, and the two would overwrite each other's persisted state.
 */
function openStoreOnce(services: Services): Promise<AppStore> {
  const storePromise = storeByServices.get(services) ?? openStore(services);
  storeByServices.set(services, storePromise);
  storePromise.catch(() => storeByServices.delete(services));
  return storePromise;
}

function StoreLoader({ services }: AppProps) {
  const [store, setStore] = useState<AppStore>();
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    openStoreOnce(services).then(setStore, setError);
  }, [services]);

  if (error) {
    throw error;
  }
  return store ? (
    <Provider store={store}>
      {/* Retrying after a render error keeps this store, and its socket and sync. */}
      <ErrorBoundary onError={services.device.hideSplashScreen}>
        <AppNavigation />
      </ErrorBoundary>
    </Provider>
  ) : null;
}
