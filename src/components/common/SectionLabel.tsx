import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';

interface SectionLabelProps {
  children: string;
}

export function SectionLabel({ children }: SectionLabelProps): ReactElement {
  return (
    <AppText role="heading" variant="overline" color="textSecondary" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm },
});
