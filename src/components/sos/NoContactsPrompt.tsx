import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useOpenTab } from '../../navigation/useOpenTab';
import { spacing } from '../../theme';
import { AppText, Button, ButtonRow } from '../common';

const TITLE = 'No trusted contacts yet';

interface NoContactsPromptProps {
  onChoosePublic: () => void;
}

export function NoContactsPrompt({ onChoosePublic }: NoContactsPromptProps): ReactElement {
  const openTab = useOpenTab();

  // VoiceOver does not announce the alert role.
  useEffect(() => AccessibilityInfo.announceForAccessibility(TITLE), []);

  return (
    <View role="alert" style={styles.prompt}>
      <AppText variant="heading" isCentered>
        {TITLE}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        A private SOS would reach nobody. Send a public one, or choose contacts in your crew.
      </AppText>
      <ButtonRow>
        <Button label="Open Crew" variant="outline" onPress={() => openTab('Crew')} />
        <Button label="Use Public" variant="danger" onPress={onChoosePublic} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.sm, paddingVertical: spacing.sm },
  message: { marginBottom: spacing.sm },
});
