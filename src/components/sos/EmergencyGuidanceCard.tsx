import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shadows, spacing } from '../../theme';
import { AppText, Button, Card } from '../common';
import { EmergencyCallButton } from './EmergencyCallButton';

export function EmergencyGuidanceCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="subheading" isBold>
          Emergency?
        </AppText>
        <AppText variant="caption" color="textSecondary">
          SOS needs your location. Call the coast guard on VHF 16.
        </AppText>
      </View>
      <EmergencyCallButton />
      <Button
        label="Mayday call"
        variant="outline"
        isCompact
        onPress={() => navigation.navigate('EmergencyGuidance')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: 168, padding: spacing.md, gap: spacing.sm, ...shadows.floating },
});
