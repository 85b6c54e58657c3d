import { Stack } from '../stack';

export type ShareLinksParamList = {
  ShareLinks: undefined;
};

export const shareLinksScreens = <Stack.Group>{null}</Stack.Group>;
