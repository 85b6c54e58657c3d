import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { formatCount } from '../../../domain/format/text';
import { useAppSelector } from '../../store/hooks';
import { selectHasLocationPermission } from '../../store/slices/deviceSlice';
import { selectSharingSummary, type SharingSummary } from '../../store/slices/sharingSummary';
import type { IconName } from '../common';
import { MapChip } from '../map/MapChip';
import { VISIBILITY_DETAILS } from '../settings/VisibilityOptions';

function describeVisibility(
  { visibility, viewerCount, linkCount, isPending }: SharingSummary,
  hasLocationPermission: boolean,
): { icon: IconName; label: string } {
  if (isPending) {
    return { icon: 'schedule', label: 'Sharing change pending' };
  }
  if (!hasLocationPermission) {
    return { icon: 'location-off', label: 'Not sharing' };
  }
  const { icon, title } = VISIBILITY_DETAILS[visibility];
  const labelParts = compact([
    title,
    linkCount > 0 && formatCount(linkCount, 'link'),
    viewerCount > 0 && `sharing with ${viewerCount}`,
  ]);
  return { icon, label: labelParts.join(' · ') };
}

export function VisibilityChip(): ReactElement {
  const navigation = useNavigation();
  const summary = useAppSelector(selectSharingSummary);
  const hasLocationPermission = useAppSelector(selectHasLocationPermission);
  const { icon, label } = describeVisibility(summary, hasLocationPermission);
  return (
    <MapChip
      icon={icon}
      label={label}
      tone={summary.isPending ? 'warning' : undefined}
      accessibilityLabel={`Who can see me: ${label}`}
      onPress={() => navigation.navigate('WhoCanSeeMe')}
    />
  );
}
