import { ShareLinksScreen } from '../../screens/shareLinks/ShareLinksScreen';
import { Stack } from '../stack';

export type ShareLinksParamList = {
  ShareLinks: undefined;
};

export const shareLinksScreens = (
  <Stack.Group>
    <Stack.Screen name="ShareLinks" component={ShareLinksScreen} />
  </Stack.Group>
);
