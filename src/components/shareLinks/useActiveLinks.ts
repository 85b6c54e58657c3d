import { isLinkActive } from '../../../domain/shareLinks/shareLink';
import { SECOND_MS } from '../../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import { selectLinks, type LocalShareLink } from '../../store/slices/shareLinksSlice';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

/** Returns the links that are active at `now`, newest first. */
export function useActiveLinks(): { links: LocalShareLink[]; now: number } {
  const now = useNow(CLOCK_INTERVAL_MS);
  const links = useAppSelector(selectLinks).filter(link => isLinkActive(link, now));
  return { links, now };
}
