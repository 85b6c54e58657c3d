import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppDispatch } from '../../store/hooks';
import { focusBoat } from '../../store/thunks/boatsThunks';

export function useShowMemberOnMap(): (memberId: string) => void {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  return memberId => {
    dispatch(focusBoat(memberId));
    openTab('Map');
  };
}
