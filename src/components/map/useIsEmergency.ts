import { useAppSelector } from '../../store/hooks';
import { selectActiveIncomingSosCount } from '../../store/slices/incomingSosSlice';
import { selectIsSosActive } from '../../store/slices/sosSlice';

/** True during an own or incoming SOS, whose bar or chip takes the space of the routine chips. */
export function useIsEmergency(): boolean {
  return useAppSelector(
    state => selectIsSosActive(state) || selectActiveIncomingSosCount(state) > 0,
  );
}
