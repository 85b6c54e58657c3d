import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { preventLineBreaks } from '../../../domain/format/text';
import { SOS_NOTE_MAX_LENGTH, type SosKind } from '../../../domain/sos/sosAlert';
import { AppText, Notice, SheetScreen, TextField } from '../../components/common';
import { EmergencyCallButton } from '../../components/sos/EmergencyCallButton';
import { HoldButton } from '../../components/sos/HoldButton';
import { NoContactsPrompt } from '../../components/sos/NoContactsPrompt';
import { SosKindOption } from '../../components/sos/SosKindOption';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useHasPlus } from '../../hooks/useHasPlus';
import { useMeasuredHeight } from '../../hooks/useMeasuredHeight';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { selectCrewLoadStatus, selectTrustedContacts } from '../../store/slices/crewSlice';
import { sosStarted } from '../../store/slices/sosSlice';
import { spacing } from '../../theme';

const AUDIENCES: Record<SosKind, string> = {
  public: `Sternlight users ${preventLineBreaks('within 5 miles')}`,
  private: 'Only your trusted contacts',
};
/** At a font scale of 1. With less height, the two kinds lose their descriptions. */
const MIN_HEIGHT_FOR_DESCRIPTIONS = 560;
/** With less height, as above a keyboard, the hold button moves beside the note. */
const MIN_HEIGHT_FOR_LARGE_BUTTON = 480;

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
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const [screenHeight, measureScreen] = useMeasuredHeight(windowHeight);
  const areKindsCompact = screenHeight < MIN_HEIGHT_FOR_DESCRIPTIONS * fontScale;
  const isCompact = screenHeight < MIN_HEIGHT_FOR_LARGE_BUTTON;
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

  const emergencyReminder = (
    <Notice
      title="Life in danger?"
      message={`Call the coast guard on ${preventLineBreaks('VHF 16')} or the emergency number.`}
      action={<EmergencyCallButton isCompact />}
    />
  );
  const sendControls = (
    <View style={[styles.sendControls, isCompact && styles.compactSendControls]}>
      <View style={isCompact && styles.fill}>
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
            !isCompact && (
              <AppText variant="caption" color="textSecondary" style={styles.counter}>
                {`${note.length}/${SOS_NOTE_MAX_LENGTH}`}
              </AppText>
            )
          }
        />
      </View>
      <HoldButton
        label={`Send ${kind} SOS`}
        confirmationMessage={`${AUDIENCES[kind]} will be alerted.`}
        isCompact={isCompact}
        onComplete={sendSos}
      />
    </View>
  );
  const footer = (
    <>
      {kind === 'private' && hasNoContacts ? (
        <NoContactsPrompt onChoosePublic={() => setKind('public')} />
      ) : (
        sendControls
      )}
      {!isCompact && emergencyReminder}
    </>
  );

  return (
    <View onLayout={measureScreen} style={styles.fill}>
      <SheetScreen title="Send an SOS" footer={footer} onClose={navigation.goBack}>
        <View role="radiogroup" aria-label="Who gets the SOS" style={styles.kinds}>
          <SosKindOption
            icon="cell-tower"
            title="Public"
            description={AUDIENCES.public}
            isSelected={kind === 'public'}
            isCompact={areKindsCompact}
            onPress={() => setKind('public')}
          />
          <SosKindOption
            icon="lock"
            title="Private"
            description={AUDIENCES.private}
            isSelected={kind === 'private'}
            isLocked={!hasPlus}
            isCompact={areKindsCompact}
            onPress={choosePrivateKind}
          />
        </View>
        {isCompact && emergencyReminder}
      </SheetScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  kinds: { flexDirection: 'row', gap: spacing.md },
  sendControls: { gap: spacing.md },
  compactSendControls: { flexDirection: 'row', alignItems: 'center' },
  counter: { marginRight: spacing.md },
});
