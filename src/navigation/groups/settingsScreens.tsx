import { Stack } from '../stack';

export type SettingsParamList = {
  EditProfile: undefined;
};

export const settingsScreens = <Stack.Group>{null}</Stack.Group>;
