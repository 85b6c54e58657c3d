import { formatDistanceStrict } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Crew } from '../../../domain/crew/inviteCode';
import { MINUTE_MS } from '../../../domain/time';
import { useTheme } from '../../contexts/ThemeContext';
import { useNow } from '../../hooks/useNow';
import { radii, spacing } from '../../theme';
import { AppText, CopyShareButtons } from '../common';

interface InviteCodePanelProps {
  crew: Crew;
}

/** The invite code with its expiry, and the buttons that send it. */
export function InviteCodePanel({
  crew: { inviteCode, inviteExpiresAt },
}: InviteCodePanelProps): ReactElement {
  const { colors } = useTheme();
  const timeLeft = formatDistanceStrict(inviteExpiresAt, useNow(MINUTE_MS));
  const characters = Array.from(inviteCode);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Invite code ${characters.join(' ')}`}
        style={styles.code}
      >
        {characters.map((character, index) => (
          <View key={index} style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
            <AppText variant="display" color="onPrimaryContainer" maxFontSizeMultiplier={1.2}>
              {character}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="detail" color="textSecondary" isCentered>
        {`Expires in ${timeLeft}`}
      </AppText>
      <CopyShareButtons
        clipboardText={inviteCode}
        copiedMessage="Code copied."
        shareSheetText={`Join my crew on Sternlight. Open the Crew tab, tap Enter code and type ${inviteCode}. The code expires in ${timeLeft}.`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
