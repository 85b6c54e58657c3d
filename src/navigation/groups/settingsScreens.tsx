import { DataCreditsScreen } from '../../screens/settings/DataCreditsScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/settings/EditProfileScreen';
import { SafetyNoticeScreen } from '../../screens/settings/SafetyNoticeScreen';
import { Stack } from '../stack';

export type SettingsParamList = {
  EditProfile: undefined;
  SafetyNotice: undefined;
  DataCredits: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="SafetyNotice" component={SafetyNoticeScreen} />
    <Stack.Screen name="DataCredits" component={DataCreditsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
