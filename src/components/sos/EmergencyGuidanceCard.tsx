import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { shadows, spacing } from '../../theme';
import { AppText, Button, ButtonRow, Card } from '../common';
import { EmergencyCallButton } from './EmergencyCallButton';

export function EmergencyGuidanceCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <AppText variant="detail" color="textSecondary">
        <AppText variant="detail" isBold>
          {'Emergency? '}
        </AppText>
        SOS needs your location. Call the coast guard on VHF 16.
      </AppText>
      <ButtonRow>
        <EmergencyCallButton />
        <Button
          label="Mayday call"
          variant="outline"
          onPress={() => navigation.navigate('EmergencyGuidance')}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm, ...shadows.floating },
});
