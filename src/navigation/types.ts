import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AlertsParamList } from './groups/alertsScreens';
import type { AuthParamList } from './SignedOutNavigator';
import type { BillingParamList } from './groups/billingScreens';
import type { CrewParamList } from './groups/crewScreens';
import type { FloatPlansParamList } from './groups/floatPlansScreens';
import type { MapParamList } from './groups/mapScreens';
import type { OnboardingParamList } from './OnboardingNavigator';
import type { SettingsParamList } from './groups/settingsScreens';
import type { ShareLinksParamList } from './groups/shareLinksScreens';
import type { SosParamList } from './groups/sosScreens';
import type { TripsParamList } from './groups/tripsScreens';

export type TabParamList = {
  Map: undefined;
  Crew: undefined;
  Trips: undefined;
  Alerts: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AlertsParamList &
  AuthParamList &
  BillingParamList &
  CrewParamList &
  FloatPlansParamList &
  MapParamList &
  OnboardingParamList &
  SettingsParamList &
  ShareLinksParamList &
  SosParamList &
  TripsParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
