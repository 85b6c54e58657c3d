import type { ViewStyle } from 'react-native';

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.12)' },
  floating: { boxShadow: '0 2px 10px rgba(15, 23, 42, 0.22)' },
  sheet: { boxShadow: '0 -4px 20px rgba(15, 23, 42, 0.16)' },
} satisfies Record<string, ViewStyle>;
