import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { BrandScreen, Icon, IconButton, type IconName } from '../common';

interface OnboardingLayoutProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onBack?: () => void;
  footer: ReactElement;
  children: ReactNode;
}

export function OnboardingLayout({
  icon,
  onBack,
  ...screenProps
}: OnboardingLayoutProps): ReactElement {
  return (
    <BrandScreen
      {...screenProps}
      cornerAction={
        onBack && <IconButton icon="arrow-back" label="Back" color="onBrand" onPress={onBack} />
      }
      illustration={
        <View style={[styles.halo, styles.outerHalo]}>
          <View style={styles.halo}>
            <Icon name={icon} size={32} color="onBrand" />
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  halo: { padding: 11, borderRadius: radii.round, backgroundColor: 'rgba(255, 255, 255, 0.12)' },
  outerHalo: { marginBottom: spacing.sm },
});
