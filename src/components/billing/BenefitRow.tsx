import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { Icon, ListRow } from '../common';
import type { Benefit } from './benefits';

const HIGHLIGHT_BORDER_WIDTH = 2;

interface BenefitRowProps {
  benefit: Benefit;
  isHighlighted: boolean;
  isUnlocked: boolean;
}

export function BenefitRow({ benefit, isHighlighted, isUnlocked }: BenefitRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={isHighlighted && [styles.highlight, { borderColor: colors.primary }]}>
      <ListRow
        icon={benefit.icon}
        title={benefit.title}
        subtitle={benefit.description}
        trailing={isUnlocked && <Icon name="check" size={20} color="onSuccessContainer" />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  highlight: {
    marginHorizontal: -(spacing.sm + HIGHLIGHT_BORDER_WIDTH),
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: HIGHLIGHT_BORDER_WIDTH,
    borderRadius: radii.card,
  },
});
