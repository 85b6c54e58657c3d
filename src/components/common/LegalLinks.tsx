import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Button } from './Button';

export function LegalLinks(): ReactElement {
  const { config } = useServices();
  const openLink = useOpenLink();
  return (
    <View style={styles.links}>
      <Button label="Terms" variant="text" isCompact onPress={() => openLink(config.termsUrl)} />
      <Button
        label="Privacy"
        variant="text"
        isCompact
        onPress={() => openLink(config.privacyUrl)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center' },
});
