import { useNavigation } from '@react-navigation/native';

import { isRefusal, PLUS_REQUIRED } from '../../../domain/refusal';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** A `useAsyncAction` that also opens the Upgrade screen when the user's free crew is full. */
export function useJoinAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<void>,
): ReturnType<typeof useAsyncAction<Arguments>> {
  const navigation = useNavigation();
  return useAsyncAction(async (...actionArguments: Arguments) => {
    try {
      await action(...actionArguments);
    } catch (error) {
      if (isRefusal(error, PLUS_REQUIRED)) {
        navigation.navigate('Upgrade', { feature: 'crewSize' });
      }
      throw error;
    }
  });
}
