import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

/** Google's four-colour G, which its sign-in branding requires. */
export function GoogleLogo(): ReactElement {
  return (
    <Svg aria-hidden width={20} height={20} viewBox="-24 -24 48 48">
      <G fill="none" strokeWidth={9.5}>
        <Path stroke="#EA4335" d="M12.7-14.4A19.2 19.2 0 0 0-17.4-8" />
        <Path stroke="#FBBC05" d="M-17.3-8.3a19.2 19.2 0 0 0 0 16.6" />
        <Path stroke="#34A853" d="M-17.4 8a19.2 19.2 0 0 0 29.8 6.7" />
        <Path stroke="#4285F4" d="M12.1 14.9A19.2 19.2 0 0 0 18.6.5H0" />
      </G>
    </Svg>
  );
}
