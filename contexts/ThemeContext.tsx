import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { palettes, tones, type Colors, type Scheme } from '@/theme';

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

/** The text colours, by name. In a sheet, because an inline colour is worked out at every render. */
export const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }]))
);

/** The ground and outline of each tone. */
export const useToneStyles = themedStyles((colors) =>
  Object.fromEntries(
    Object.entries(tones).map(([name, { ground, outline }]) => [
      name,
      { backgroundColor: colors[ground], borderColor: colors[outline] },
    ])
  )
);
