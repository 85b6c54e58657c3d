import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '../../../domain/format/text';
import { getAvatarColor, radii } from '../../theme';
import { AppText } from './AppText';

interface AvatarProps {
  userId: string;
  displayName: string;
  size?: number;
}

export function Avatar({ userId, displayName, size = 44 }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getAvatarColor(userId) },
      ]}
    >
      <AppText
        allowFontScaling={false}
        color="onBrand"
        isBold
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(displayName)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
