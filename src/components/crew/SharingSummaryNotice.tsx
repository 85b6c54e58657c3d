import { compact, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount, formatList } from '../../../domain/format/text';
import { useAppSelector } from '../../store/hooks';
import { selectCrewLoadStatus } from '../../store/slices/crewSlice';
import { selectHasLocationPermission } from '../../store/slices/deviceSlice';
import { selectLinksLoadStatus } from '../../store/slices/shareLinksSlice';
import { selectSharingSummary, type SharingSummary } from '../../store/slices/sharingSummary';
import { Notice, PermissionNotice } from '../common';
import { LocationOffNotice } from './LocationOffNotice';

/** These viewers have a copy of the position, which outlasts the live one. */
function listEmergencyViewers(summary: SharingSummary): string[] {
  return compact([
    summary.isPlanOverdue && 'your float plan contacts',
    summary.isSosActive && 'anyone who gets your SOS',
  ]);
}

function listViewers(summary: SharingSummary): string[] {
  return compact([
    summary.visibility === 'visible' && 'nearby boaters',
    summary.viewerCount > 0 && formatCount(summary.viewerCount, 'crew member'),
    summary.linkCount > 0 && 'anyone with your trip link',
    ...listEmergencyViewers(summary),
  ]);
}

/** States in one sentence who can see the user. Renders nothing while that is unknown. */
export function SharingSummaryNotice(): ReactElement | null {
  const summary = useAppSelector(selectSharingSummary);
  const hasLocationPermission = useAppSelector(selectHasLocationPermission);
  const hasPublishedPosition = useAppSelector(state => state.location.hasPublishedPosition);
  const isCrewLoaded = useAppSelector(selectCrewLoadStatus) === 'loaded';
  const areLinksLoaded = useAppSelector(selectLinksLoadStatus) === 'loaded';
  const viewers = listViewers(summary);

  if (summary.isPending) {
    return (
      <Notice
        icon="schedule"
        title="Pending."
        message="Until Sternlight confirms it, people may still see your last position."
        style={styles.notice}
      />
    );
  }
  if (!hasLocationPermission) {
    // A denial deletes the live position, but only when the phone has a signal.
    const remainingViewers = hasPublishedPosition ? viewers : listEmergencyViewers(summary);
    return remainingViewers.length === 0 ? (
      <LocationOffNotice />
    ) : (
      <PermissionNotice
        name="location"
        consequence={`${upperFirst(formatList(remainingViewers))} may still see your last position.`}
      />
    );
  }
  if (!isCrewLoaded || !areLinksLoaded) {
    return null;
  }
  return viewers.length === 0 ? (
    <Notice
      icon="visibility-off"
      tone="success"
      title="Nobody can see your position."
      message="You still get SOS alerts from boats near you."
      style={styles.notice}
    />
  ) : (
    <Notice
      icon="visibility"
      tone="primary"
      title={upperFirst(formatList(viewers))}
      message="can see your position now."
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  // Two lines high, so that the controls below do not move while a change is pending.
  notice: { minHeight: 64 },
});
