import { MaterialIcons } from '@react-native-vector-icons/material-icons/static';
import type { ReactElement } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import type { SocialProvider } from '../../services/socialSignIn';
import { AppText, borderedButtonStyle, Touchable } from '../common';
import { GoogleLogo } from './GoogleLogo';

export const PROVIDER_NAMES: Record<SocialProvider, string> = { apple: 'Apple', google: 'Google' };

/** The providers' sign-in guidelines fix these colours. */
const BRAND_COLORS = {
  apple: {
    light: { fill: '#000000', border: '#000000', content: '#FFFFFF' },
    dark: { fill: '#FFFFFF', border: '#FFFFFF', content: '#000000' },
  },
  google: {
    light: { fill: '#FFFFFF', border: '#747775', content: '#1F1F1F' },
    dark: { fill: '#131314', border: '#8E918F', content: '#E3E3E3' },
  },
};

interface SocialButtonProps {
  provider: SocialProvider;
  isDisabled: boolean;
  onPress: (provider: SocialProvider) => void;
}

export function SocialButton({ provider, isDisabled, onPress }: SocialButtonProps): ReactElement {
  const { isDark } = useTheme();
  const { fill, border, content } = BRAND_COLORS[provider][isDark ? 'dark' : 'light'];
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress(provider)}
      style={[borderedButtonStyle, { backgroundColor: fill, borderColor: border }]}
    >
      {provider === 'google' ? (
        <GoogleLogo />
      ) : (
        <MaterialIcons aria-hidden name="apple" size={24} color={content} />
      )}
      <AppText variant="subheading" style={{ color: content }}>
        Continue with {PROVIDER_NAMES[provider]}
      </AppText>
    </Touchable>
  );
}
