import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, TONE_COLORS } from '../../theme';
import { Icon, Notice, Touchable } from '../common';
import { usePlanHeadlines } from './usePlanHeadlines';

interface MemberPlanLinkProps {
  memberId: string;
}

/** The state of a crew member's open plan. Renders nothing unless the user is its contact. */
export function MemberPlanLink({ memberId }: MemberPlanLinkProps): ReactElement | null {
  const navigation = useNavigation();
  const headline = usePlanHeadlines().find(({ ownerId }) => ownerId === memberId);
  if (headline === undefined) {
    return null;
  }
  const { planId, label, icon, tone } = headline;
  return (
    <Touchable
      accessibilityHint="Opens their float plan"
      onPress={() => navigation.navigate('FloatPlanDetail', { planId })}
    >
      <Notice
        icon={icon}
        tone={tone}
        message={label}
        action={<Icon name="chevron-right" color={TONE_COLORS[tone].content} />}
        style={styles.notice}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: sizes.touchTarget, marginBottom: spacing.md },
});
