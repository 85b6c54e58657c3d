import type { ReactElement } from 'react';

import { alertsScreens } from './groups/alertsScreens';
import { billingScreens } from './groups/billingScreens';
import { crewScreens } from './groups/crewScreens';
import { floatPlansScreens } from './groups/floatPlansScreens';
import { mapScreens } from './groups/mapScreens';
import { settingsScreens } from './groups/settingsScreens';
import { shareLinksScreens } from './groups/shareLinksScreens';
import { sosScreens } from './groups/sosScreens';
import { tripsScreens } from './groups/tripsScreens';
import { renderRouteLayout } from './RouteLayout';
import { getStackOptions, Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={getStackOptions} screenLayout={renderRouteLayout}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {alertsScreens}
      {billingScreens}
      {crewScreens}
      {floatPlansScreens}
      {mapScreens}
      {settingsScreens}
      {shareLinksScreens}
      {sosScreens}
      {tripsScreens}
    </Stack.Navigator>
  );
}
