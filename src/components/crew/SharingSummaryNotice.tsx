import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount, formatList } from '../../../domain/format/text';
import { useAppSelector } from '../../store/hooks';
import { selectCrewLoadStatus } from '../../store/slices/crewSlice';
import { selectHasLocationPermission } from '../../store/slices/deviceSlice';
import { selectSharingSummary } from '../../store/slices/sharingSummary';
import { Notice } from '../common';
import { LocationOffNotice } from './LocationOffNotice';

/** States in one sentence who can see the user. Renders nothing while the crew is unknown. */
export function SharingSummaryNotice(): ReactElement | null {
  const { visibility, viewerCount, isPending } = useAppSelector(selectSharingSummary);
  const hasLocationPermission = useAppSelector(selectHasLocationPermission);
  const isCrewLoaded = useAppSelector(selectCrewLoadStatus) === 'loaded';
  const viewers = [
    ...(visibility === 'visible' ? ['Nearby boaters'] : []),
    ...(viewerCount > 0 ? [formatCount(viewerCount, 'crew member')] : []),
  ];

  if (isPending) {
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
    return <LocationOffNotice />;
  }
  if (!isCrewLoaded) {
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
      title={formatList(viewers)}
      message="can see your position now."
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  // Two lines high, so that the controls below do not move while a change is pending.
  notice: { minHeight: 64 },
});
