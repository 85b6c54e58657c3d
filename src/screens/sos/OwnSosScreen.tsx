import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { canAddContacts } from '../../../domain/sos/ownSos';
import { Button, ButtonRow, Card, Notice } from '../../components/common';
import { AddContactsRow } from '../../components/sos/AddContactsRow';
import { EmergencyCallButton } from '../../components/sos/EmergencyCallButton';
import { MaydayCard } from '../../components/sos/MaydayCard';
import { OwnSosProgress } from '../../components/sos/OwnSosProgress';
import { SosReachCard } from '../../components/sos/SosReachCard';
import { TextMessageRow } from '../../components/sos/TextMessageRow';
import { useTheme } from '../../contexts/ThemeContext';
import type { RootScreenProps } from '../../navigation/types';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppSelector } from '../../store/hooks';
import { selectAlertActiveElsewhere, selectOwnSos } from '../../store/slices/sosSlice';
import { spacing } from '../../theme';

/** The sender's screen. The red bar above it is its header. */
export function OwnSosScreen({ navigation }: RootScreenProps<'OwnSos'>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const openTab = useOpenTab();
  const isFocused = useIsFocused();
  const sos = useAppSelector(selectOwnSos);
  const alertElsewhere = useAppSelector(selectAlertActiveElsewhere);
  const note = (sos?.request ?? alertElsewhere)?.note ?? null;
  const isResolved = sos?.request.state !== 'active' && alertElsewhere === null;

  useEffect(() => {
    if (isResolved && isFocused) {
      navigation.goBack();
    }
  }, [isResolved, isFocused, navigation]);

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        {sos && <OwnSosProgress sos={sos} />}
        {alertElsewhere && (
          <>
            <SosReachCard alert={alertElsewhere} />
            <Button
              label="Send a new SOS from this device"
              variant="dangerOutline"
              onPress={() => navigation.navigate('SendSos')}
            />
          </>
        )}
        <Notice
          title="The coast guard has not been alerted."
          message="If a life is in danger, read this on VHF channel 16."
        />
        <MaydayCard note={note} />
        <Card isList>
          <TextMessageRow note={note} />
          {sos && canAddContacts(sos) && <AddContactsRow sos={sos} />}
        </Card>
      </ScrollView>
      <View style={[styles.footer, { borderColor: colors.outline }]}>
        <ButtonRow>
          <EmergencyCallButton />
          <Button label="Show map" icon="map" variant="outline" onPress={() => openTab('Map')} />
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderTopWidth: 1 },
});
