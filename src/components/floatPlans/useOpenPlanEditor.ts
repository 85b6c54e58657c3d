import { useNavigation } from '@react-navigation/native';

import { useHasPlus } from '../../hooks/useHasPlus';

/** Returns a function that opens the editor, or the Upgrade screen for a user without Plus. */
export function useOpenPlanEditor(): (sourcePlanId?: string) => void {
  const navigation = useNavigation();
  const hasPlus = useHasPlus();
  return sourcePlanId =>
    hasPlus
      ? navigation.navigate('FloatPlanEditor', { sourcePlanId })
      : navigation.navigate('Upgrade', { feature: 'floatPlans' });
}
