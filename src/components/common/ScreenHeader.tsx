import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  /** A tab's header has a large title and no back button. */
  isTab?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, isTab = false, actions }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />}
      <AppText
        role="heading"
        variant={isTab ? 'display' : 'heading'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  tabHeader: { minHeight: 64, gap: spacing.sm, paddingHorizontal: spacing.lg },
  title: { flex: 1 },
});
