import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { PALETTES, type Theme } from "@/ui/theme";

export const ThemeContext = createContext<Theme>({
  dark: false,
  colours: PALETTES.light,
  textScale: 1,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook for styles that depend on the theme. All its callers share one sheet a theme. */
export function themedSheet<T extends StyleSheet.NamedStyles<T>>(
  describe: (theme: Theme) => T,
): () => T {
  const sheets = new WeakMap<Theme, T>();
  return function useSheet(): T {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(describe(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
