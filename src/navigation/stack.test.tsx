import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { ModalBackground } from '../components/common/ModalBackground';
import { renderRouteLayout } from './RouteLayout';
import { getStackOptions, Stack } from './stack';

const ROUTE_NAMES = ['Tabs', 'Upgrade', 'FloatPlans', 'SendSos'] as const;

/** Returns the presentation that native-stack requests for each route, from the bottom up. */
async function openRoutes(names: (typeof ROUTE_NAMES)[number][]) {
  const navigation = createNavigationContainerRef();
  await renderAsync(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={getStackOptions} screenLayout={renderRouteLayout}>
        {ROUTE_NAMES.map(name => (
          <Stack.Screen key={name} name={name}>
            {() => null}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
  for (const name of names) {
    await act(async () => navigation.navigate(name));
  }
  return screen.UNSAFE_getAllByType(ScreenStackItem).map(({ props }) => props.stackPresentation);
}

it('pushes a route that has no sheet below it', async () => {
  expect(await openRoutes(['Upgrade'])).toEqual(['push', 'push']);
});

it('keeps the presentation of a route when a sheet opens above it', async () => {
  expect(await openRoutes(['Upgrade', 'SendSos'])).toEqual([
    'push',
    'push',
    'containedTransparentModal',
  ]);
});

it('presents every route above a sheet as a contained modal', async () => {
  const presentations = await openRoutes(['SendSos', 'Upgrade', 'FloatPlans']);

  expect(presentations.slice(2)).toEqual(['containedModal', 'containedModal']);
});

it('hides only the route below a sheet from screen readers', async () => {
  await openRoutes(['SendSos']);

  const backgrounds = screen.UNSAFE_getAllByType(ModalBackground);

  expect(backgrounds.map(({ props }) => props.isCovered)).toEqual([true, false]);
});
