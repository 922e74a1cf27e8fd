import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { services } from "@/services";
import { MAX_COLUMN_WIDTH, PALETTES } from "@/ui/theme";
import { ThemeContext } from "@/ui/useTheme";

/** Follows the phone's colour scheme and text size, and centres the app in a wide window. */
export function Themed({ children }: { children: ReactNode }): ReactElement {
  const dark = useColorScheme() === "dark";
  const textScale = services().useTextScale();
  const colours = dark ? PALETTES.dark : PALETTES.light;
  const theme = useMemo(() => ({ dark, colours, textScale }), [dark, colours, textScale]);
  const navigationTheme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colours.page } };
  }, [dark, colours]);

  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={navigationTheme}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: colours.page }}>
          <StatusBar style="auto" />
          <View role="main" style={styles.column}>
            {children}
          </View>
        </GestureHandlerRootView>
      </ThemeProvider>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: MAX_COLUMN_WIDTH, alignSelf: "center" },
});
