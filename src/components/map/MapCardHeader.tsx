import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, IconButton } from '../common';

interface MapCardHeaderProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Drawn below `title` and `subtitle`. */
  children?: ReactNode;
}

export function MapCardHeader({
  leading,
  title,
  subtitle,
  onClose,
  children,
}: MapCardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" numberOfLines={2} adjustsFontSizeToFit>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      <IconButton icon="close" label="Close" onPress={onClose} style={styles.closeButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  // Aligns the icon with the card's padding.
  closeButton: { marginHorizontal: -spacing.md },
});
