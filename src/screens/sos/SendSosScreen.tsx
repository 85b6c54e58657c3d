import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SOS_NOTE_MAX_LENGTH, type SosKind } from '../../../domain/sos/sosAlert';
import { AppText, Notice, SheetScreen, TextField } from '../../components/common';
import { EmergencyCallButton } from '../../components/sos/EmergencyCallButton';
import { HoldButton } from '../../components/sos/HoldButton';
import { NoContactsPrompt } from '../../components/sos/NoContactsPrompt';
import { SosKindOption } from '../../components/sos/SosKindOption';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useHasPlus } from '../../hooks/useHasPlus';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { selectCrewLoadStatus, selectTrustedContacts } from '../../store/slices/crewSlice';
import { sosStarted } from '../../store/slices/sosSlice';
import { spacing } from '../../theme';

const AUDIENCES: Record<SosKind, string> = {
  public: 'Everyone on Sternlight within 5 miles',
  private: 'Only your trusted contacts',
};

/** A crew that has not loaded does not block a private SOS, because the server decides. */
function selectHasNoContacts(state: RootState): boolean {
  return selectCrewLoadStatus(state) === 'loaded' && selectTrustedContacts(state).length === 0;
}

export function SendSosScreen({ navigation }: RootScreenProps<'SendSos'>): ReactElement {
  const dispatch = useAppDispatch();
  const hasPlus = useHasPlus();
  const hasNoContacts = useAppSelector(selectHasNoContacts);
  const [kind, setKind] = useState<SosKind>('public');
  const [note, setNote] = useState('');
  const disableDiscardGuard = useDiscardGuard(note.trim() !== '');

  function choosePrivateKind(): void {
    if (hasPlus) {
      setKind('private');
    } else {
      navigation.navigate('Upgrade', { feature: 'privateSos' });
    }
  }

  function sendSos(): void {
    dispatch(sosStarted(kind, note));
    disableDiscardGuard();
    Keyboard.dismiss();
    // This replaces the sheet when the stack has no such screen.
    navigation.popTo('OwnSos');
  }

  return (
    <SheetScreen title="Send an SOS" onClose={navigation.goBack}>
      <View role="radiogroup" aria-label="Who gets the SOS" style={styles.kinds}>
        <SosKindOption
          icon="cell-tower"
          title="Public"
          description={AUDIENCES.public}
          isSelected={kind === 'public'}
          onPress={() => setKind('public')}
        />
        <SosKindOption
          icon="lock"
          title="Private"
          description={AUDIENCES.private}
          isSelected={kind === 'private'}
          isLocked={!hasPlus}
          onPress={choosePrivateKind}
        />
      </View>
      <TextField
        label="Note"
        isLabelHidden
        placeholder="What’s wrong? (optional)"
        value={note}
        onChangeText={setNote}
        maxLength={SOS_NOTE_MAX_LENGTH}
        autoComplete="off"
        enterKeyHint="done"
        trailing={
          <AppText variant="caption" color="textSecondary" style={styles.counter}>
            {`${note.length}/${SOS_NOTE_MAX_LENGTH}`}
          </AppText>
        }
      />
      {kind === 'private' && hasNoContacts ? (
        <NoContactsPrompt onChoosePublic={() => setKind('public')} />
      ) : (
        <HoldButton
          label={`Send ${kind} SOS`}
          confirmationMessage={`${AUDIENCES[kind]} will be alerted.`}
          onComplete={sendSos}
        />
      )}
      <Notice
        title="Life in danger?"
        message="Call the coast guard on VHF 16 or the emergency number."
        action={<EmergencyCallButton isCompact />}
      />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', gap: spacing.md },
  counter: { marginRight: spacing.md },
});
