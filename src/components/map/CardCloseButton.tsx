import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from '../common';

interface CardCloseButtonProps {
  onPress: () => void;
}

/** Ends the header row of a map card, with its icon aligned to the card's padding. */
export function CardCloseButton({ onPress }: CardCloseButtonProps): ReactElement {
  return <IconButton icon="close" label="Close" onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { marginHorizontal: -spacing.md },
});
