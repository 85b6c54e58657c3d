import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, Icon, type IconName } from '../common';

interface BannerRowProps {
  icon: IconName;
  /** Announced to a screen reader. `message` is not, because its count changes every 15 s. */
  title: string;
  message: string;
}

export function BannerRow({ icon, title, message }: BannerRowProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color="onWarningContainer" />
      <AppText variant="detail" color="onWarningContainer" style={styles.text}>
        <AppText variant="detail" color="onWarningContainer" isBold>{`${title} `}</AppText>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
