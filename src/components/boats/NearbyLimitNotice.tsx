import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectHasCrowdedCell } from '../../store/slices/boatsSlice';
import { shadows, spacing } from '../../theme';
import { Notice } from '../common';

export function NearbyLimitNotice(): ReactElement | null {
  if (!useAppSelector(selectHasCrowdedCell)) {
    return null;
  }
  return <Notice title="Busy area." message="Some boats may not be shown." style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'stretch', paddingVertical: spacing.sm, ...shadows.floating },
});
