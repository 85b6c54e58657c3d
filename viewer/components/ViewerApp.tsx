import { kebabCase, mapKeys } from 'es-toolkit';
import { useEffect, useState, type CSSProperties, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../../src/contexts/ThemeContext';
import { fetchUpdate } from '../api';
import { pollLink, type LinkState } from '../pollLink';
import { LinkPage } from './LinkPage';

export function ViewerApp(): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const colorVariables = mapKeys(theme.colors, (_color, name) => `--${kebabCase(name)}`);
  const [state, setState] = useState<LinkState>({ status: 'loading' });

  useEffect(() => pollLink(fetchUpdate, setState), []);

  return (
    <ThemeContext value={theme}>
      <main style={colorVariables as CSSProperties}>
        <LinkPage state={state} />
      </main>
    </ThemeContext>
  );
}
