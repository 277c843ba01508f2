import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { Provider } from 'react-redux';
import { ToastHost } from '../src/components/feedback/ToastHost';
import { ServicesContext } from '../src/hooks/useServices';
import type { ProfileSchema } from '../src/redux/api/generated-api';
import { sessionActivated } from '../src/redux/slices/auth-slice';
import { profileReceived } from '../src/redux/slices/profile-slice';
import { createStore, type AppStore } from '../src/redux/store';
import type { Services } from '../src/services/services';
import { ThemeProvider } from '../src/themes/ThemeProvider';
import { flushAsyncWork } from './actions';
import { createFakeServices } from './fake-services';

interface StoreOptions {
  /** Signs the store in. */
  profile?: ProfileSchema;
  services?: Services;
}

const Stack = createNativeStackNavigator();

export function createTestStore({
  profile,
  services = createFakeServices(),
}: StoreOptions = {}) {
  const store = createStore(services);
  if (profile) {
    store.dispatch(profileReceived(profile));
    store.dispatch(sessionActivated({ token: 'test-token' }));
  }
  return store;
}

export function renderComponent(element: ReactElement) {
  return render(<ThemeProvider appearance="light">{element}</ThemeProvider>);
}

/** Renders screen as the only route of a stack. Call mockApi first. */
export async function renderScreen(
  screen: ComponentType,
  {
    params,
    profile,
    services = createFakeServices(),
    store = createTestStore({ profile, services }),
  }: StoreOptions & { params?: object; store?: AppStore } = {},
) {
  const onNavigate = jest.fn();
  renderComponent(
    <ServicesContext value={services}>
      <Provider store={store}>
        <NavigationContainer
          onUnhandledAction={action =>
            onNavigate(action.payload ?? action.type)
          }
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="Test"
              component={screen}
              initialParams={params}
            />
          </Stack.Navigator>
        </NavigationContainer>
        <ToastHost />
      </Provider>
    </ServicesContext>,
  );
  await flushAsyncWork();
  return { store, services, onNavigate };
}
