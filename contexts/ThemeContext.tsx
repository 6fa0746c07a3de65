import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { palettes, type Colors, type Scheme } from '@/theme';

const SchemeContext = createContext<Scheme>('light');

interface ThemeProviderProps {
  preference: Scheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={preference === 'system' ? system : preference}>{children}</SchemeContext>
  );
}

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Makes a hook that returns the style sheet for the current scheme, built once per scheme. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  describe: (colors: Colors) => Sheet
): () => Sheet {
  const sheets: Partial<Record<Scheme, Sheet>> = {};
  const sheetFor = (scheme: Scheme): Sheet =>
    (sheets[scheme] ??= StyleSheet.create(describe(palettes[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
