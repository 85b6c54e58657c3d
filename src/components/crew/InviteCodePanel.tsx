import { formatDistanceStrict } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Crew } from '../../../domain/crew/inviteCode';
import { MINUTE_MS } from '../../../domain/time';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toastSlice';
import { radii, spacing } from '../../theme';
import { AppText, Button, ButtonRow, ErrorNotice } from '../common';

interface InviteCodePanelProps {
  crew: Crew;
}

/** The invite code with its expiry, and the buttons that send it. */
export function InviteCodePanel({
  crew: { inviteCode, inviteExpiresAt },
}: InviteCodePanelProps): ReactElement {
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const { colors } = useTheme();
  const timeLeft = formatDistanceStrict(inviteExpiresAt, useNow(MINUTE_MS));
  const characters = Array.from(inviteCode);
  const shareAction = useAsyncAction(() =>
    sharing.shareText(
      `Join my crew on Sternlight. Open the Crew tab, tap Enter code and type ${inviteCode}. The code expires in ${timeLeft}.`,
    ),
  );

  function copyCode(): void {
    sharing.copyText(inviteCode);
    dispatch(showToast('Code copied.'));
  }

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
      <ButtonRow>
        <Button label="Copy" icon="content-copy" variant="outline" onPress={copyCode} />
        <Button label="Share" icon="ios-share" variant="tonal" onPress={shareAction.runAction} />
      </ButtonRow>
      <ErrorNotice message={shareAction.errorMessage} />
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
