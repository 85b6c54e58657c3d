import { useServices } from '../contexts/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { showToast } from '../store/slices/toastSlice';

/** Returns a function that opens a web page, or shows its address when no browser can. */
export function useOpenLink(): (url: string) => void {
  const { device } = useServices();
  const dispatch = useAppDispatch();
  return url => {
    device.openUrl(url).catch(() => dispatch(showToast(`Can’t open ${url}`, 'error')));
  };
}
