import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ConfirmProvider } from '../../src/contexts/ConfirmContext';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import { SheetProvider } from '../../src/contexts/SheetContext';
import type { AppRuntime } from '../../src/store/store';

const Stack = createNativeStackNavigator();
const INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

/** Renders `element` as the only route, inside the app's providers. */
export function renderScreen(element: ReactElement, { store, services }: AppRuntime) {
  return render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaInsetsContext value={INSETS}>
            <NavigationContainer>
              <ConfirmProvider>
                <SheetProvider>
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Test">{() => element}</Stack.Screen>
                  </Stack.Navigator>
                </SheetProvider>
              </ConfirmProvider>
            </NavigationContainer>
          </SafeAreaInsetsContext>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>,
  );
}
