import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { selectCrewPositions, selectIsMemberLive } from '../../store/slices/boatsSlice';
import { frameCrew } from '../../store/thunks/boatsThunks';
import { radii, shadows, sizes, spacing } from '../../theme';
import { AppText, Avatar, Touchable } from '../common';

const MAX_AVATAR_COUNT = 3;

function selectCrewBoats(
  state: RootState,
): { userId: string; displayName: string; isLive: boolean }[] {
  return Object.values(selectCrewPositions(state)).map(({ userId, displayName }) => ({
    userId,
    displayName,
    isLive: selectIsMemberLive(state, userId),
  }));
}

/** Counts the crew on the map, and frames them when pressed. */
export function CrewChip(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const boats = useAppSelector(selectCrewBoats, isEqual);
  if (boats.length === 0) {
    return null;
  }

  const liveBoats = boats.filter(({ isLive }) => isLive);
  const shownBoats = liveBoats.length > 0 ? liveBoats : boats;
  const label = `${shownBoats.length} crew ${liveBoats.length > 0 ? 'live' : 'last seen'}`;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Shows your crew on the map"
      onPress={() => dispatch(frameCrew())}
      style={[styles.chip, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <View style={styles.avatars}>
        {shownBoats.slice(0, MAX_AVATAR_COUNT).map(({ userId, displayName }) => (
          <View key={userId} style={[styles.avatarRing, { backgroundColor: colors.surface }]}>
            <Avatar userId={userId} displayName={displayName} size={34} />
          </View>
        ))}
      </View>
      <AppText variant="label" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 5,
    paddingRight: 14,
    borderWidth: 1,
    borderRadius: radii.round,
    ...shadows.floating,
  },
  avatars: { flexDirection: 'row' },
  avatarRing: { marginRight: -6, padding: 2, borderRadius: radii.round },
  label: { flexShrink: 1 },
});
