import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { AppText } from '../../common';

interface FieldErrorTextProps {
  message: string | undefined;
}

/** The validation error of a field that is not a text input. */
export function FieldErrorText({ message }: FieldErrorTextProps): ReactElement | null {
  if (message === undefined) {
    return null;
  }
  return (
    <AppText variant="detail" color="onDangerContainer" style={styles.text}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { marginBottom: spacing.sm },
});
