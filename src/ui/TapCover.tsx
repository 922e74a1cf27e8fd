import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { tint } from "@/ui/theme";
import type { TouchableProps } from "@/ui/Touchable";
import { useTheme } from "@/ui/useTheme";

/** Lies over a parent full of bare figures, and makes it one button that reads as a sentence. */
export function TapCover({
  label,
  ...rest
}: Omit<TouchableProps, "style" | "children">): ReactElement {
  const { colours } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...rest}
      style={({ pressed }) => [
        StyleSheet.absoluteFill,
        pressed && { backgroundColor: tint(colours.text) },
      ]}
    />
  );
}
