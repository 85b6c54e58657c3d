import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, shadows, spacing, TONE_COLORS, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  message: string;
  /** Bold text that runs into `message`. */
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
  /** Adds the border and shadow that separate it from the content below it. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  title,
  tone = 'warning',
  icon,
  action,
  isFloating = false,
  style,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { container, content } = TONE_COLORS[tone];
  return (
    <View
      aria-live="polite"
      style={[
        styles.notice,
        { backgroundColor: colors[container] },
        isFloating && [styles.floating, { borderColor: colors[content] }],
        style,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={content} />}
      <AppText variant="detail" color={content} style={styles.text}>
        {title !== undefined && (
          <AppText variant="detail" color={content} isBold>{`${title} `}</AppText>
        )}
        {message}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  floating: { borderWidth: 1, ...shadows.floating },
  text: { flex: 1 },
});
